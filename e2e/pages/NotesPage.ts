import { AppPage } from './AppPage';

export class NotesPage extends AppPage {}
