import { AppPage } from './AppPage';

export class ToolPage extends AppPage {}
