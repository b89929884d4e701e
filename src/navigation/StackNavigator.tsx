import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AboutScreen } from '../screens/about/AboutScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ErrorLogScreen } from '../screens/errorLog/ErrorLogScreen';
import { FoldersScreen } from '../screens/folders/FoldersScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import { ToolScreen } from '../screens/tool/ToolScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
      screenListeners={{ blur: () => Keyboard.dismiss() }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Editor" component={EditorScreen} getId={({ params }) => params.noteId} />
      <Stack.Screen name="Tool" component={ToolScreen} />
      <Stack.Screen
        name="Viewer"
        component={ViewerScreen}
        getId={({ params }) => params.file.uri}
      />
      <Stack.Screen name="Folders" component={FoldersScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
    </Stack.Navigator>
  );
}
