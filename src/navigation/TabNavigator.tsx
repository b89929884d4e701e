import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/display/Icon';
import { SetTabBarHiddenContext } from '../hooks/tabBarVisibility';
import { useToastClearance } from '../hooks/toasts';
import { useIsShortWindow } from '../hooks/windowLayout';
import { FilesScreen } from '../screens/files/FilesScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { SettingsTabScreen } from '../screens/settings/SettingsTabScreen';
import { ToolGridScreen } from '../screens/toolGrid/ToolGridScreen';
import { usePalette } from '../theme/PaletteProvider';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;
const RAIL_WIDTH = 108;
const MIN_FULL_LABEL_WINDOW_WIDTH = 360;
const TABS = [
  { name: 'Notes', labelKey: 'app.tabs.notes', icon: NotebookPen, component: NotesScreen },
  { name: 'Tools', labelKey: 'app.tabs.tools', icon: LayoutGrid, component: ToolGridScreen },
  { name: 'Files', labelKey: 'app.tabs.files', icon: FolderOpen, component: FilesScreen },
  { name: 'Settings', labelKey: 'app.tabs.settings', icon: Settings, component: SettingsTabScreen },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const isRail = useIsShortWindow();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WINDOW_WIDTH;
  const [isBarHidden, setIsBarHidden] = useState(false);
  useToastClearance(isRail || isBarHidden ? 0 : TAB_BAR_HEIGHT);

  return (
    <SetTabBarHiddenContext value={setIsBarHidden}>
      <Tab.Navigator
        tabBar={(props) => !isBarHidden && <BottomTabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: palette.secondaryText,
          // Four labels cannot grow within a phone's width; the system tab bars do not grow either.
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
          tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
          ...(isRail && {
            tabBarPosition: 'left',
            tabBarVariant: 'material',
            tabBarActiveBackgroundColor: palette.accentTint,
            tabBarStyle: {
              width: RAIL_WIDTH + insets.left,
              paddingStart: insets.left + 4,
              paddingEnd: 4,
            },
          }),
        }}
      >
        {TABS.map(({ name, labelKey, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(labelKey),
              // The default on iOS appends "tab, 1 of 4" in English.
              tabBarAccessibilityLabel: t(labelKey),
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} color={focused ? 'accent' : 'secondaryText'} />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
    </SetTabBarHiddenContext>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 3, borderTopWidth: 1, elevation: 0 },
  label: { fontSize: 11, lineHeight: 16, letterSpacing: -0.1 },
  narrowLabel: { fontSize: 10 },
});
