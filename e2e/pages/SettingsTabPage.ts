import { AppPage } from './AppPage';

export class SettingsTabPage extends AppPage {}
