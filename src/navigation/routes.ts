import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FileReference } from '../storage/createFileReference';
import type { ToolId } from '../records/records';

export type TabRoutes = {
  Notes: undefined;
  Tools: undefined;
  Files: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** A `noteId` that is not stored yet starts a new note in `folderId`. */
  Editor: { noteId: string; folderId?: string; searchTerms?: string[] };
  /** `nextToolId` is the tool from which Recognise Text was opened. */
  Tool: { toolId: ToolId; inputs?: FileReference[]; nextToolId?: ToolId };
  /** `fileId` is the file's id in Files; a temporary file is deleted on closing. It opens at `query`. */
  Viewer: { file: FileReference; isTemporary?: boolean; fileId?: string; query?: string };
  Folders: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
  ErrorLog: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
