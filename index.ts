import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createPhoneStorage } from './src/phone/createPhoneStorage';
import { phoneDevice } from './src/phone/phoneDevice';

const storage = createPhoneStorage();

function PhoneApp(): ReactElement {
  return createElement(App, { storage, device: phoneDevice });
}

registerRootComponent(PhoneApp);
