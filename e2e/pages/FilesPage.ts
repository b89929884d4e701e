import { AppPage } from './AppPage';

export class FilesPage extends AppPage {}
