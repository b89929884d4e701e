import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createPhoneStorage } from './src/phone/createPhoneStorage';
import { logUncaughtErrors } from './src/phone/logUncaughtErrors';
import { phoneDevice } from './src/phone/phoneDevice';

logUncaughtErrors();

const storage = createPhoneStorage();

function PhoneApp(): ReactElement {
  return createElement(App, { storage, device: phoneDevice });
}

registerRootComponent(PhoneApp);
