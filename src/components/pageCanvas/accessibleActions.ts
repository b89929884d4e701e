import type { TFunction } from 'i18next';
import type { ViewProps } from 'react-native';

import type { Point } from '../../utils/geometry';

type ActionName = 'moveUp' | 'moveDown' | 'moveLeft' | 'moveRight' | 'larger' | 'smaller';
type ActionHandlers = Partial<Record<ActionName | 'activate', () => void>>;

/** How far one action moves a box or a corner. */
export const MOVE_STEP = 0.02;

export function createMoveHandlers(step: number, onMove: (offset: Point) => void): ActionHandlers {
  return {
    moveUp: () => onMove({ x: 0, y: -step }),
    moveDown: () => onMove({ x: 0, y: step }),
    moveLeft: () => onMove({ x: -step, y: 0 }),
    moveRight: () => onMove({ x: step, y: 0 }),
  };
}

/** Returns the props that offer a screen reader what the gestures offer a finger. */
export function getActionProps(handlers: ActionHandlers, t: TFunction): ViewProps {
  const names = Object.keys(handlers) as (keyof ActionHandlers)[];
  return {
    accessible: true,
    accessibilityActions: names.map((name) => ({
      name,
      label: name === 'activate' ? t('common.select') : t(`pageCanvas.${name}`),
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      handlers[nativeEvent.actionName as keyof ActionHandlers]?.(),
    // VoiceOver's double tap arrives here, and TalkBack's as the `activate` action.
    onAccessibilityTap: handlers.activate,
  };
}
