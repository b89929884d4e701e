import { AppPage } from './AppPage';

export class EditorPage extends AppPage {}
