import { AppPage } from './AppPage';

export class ViewerPage extends AppPage {}
