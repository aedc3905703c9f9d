import { insertConfigureCall } from './firebaseAppDelegate';

const APP_DELEGATE = `import React
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)`;

const CONFIGURED_APP_DELEGATE = `import FirebaseCore
import React
    FirebaseApp.configure()
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)`;

it('inserts the import and the call', () => {
  expect(insertConfigureCall(APP_DELEGATE)).toBe(CONFIGURED_APP_DELEGATE);
});

it("does not repeat the import that Firebase's own plugin added", () => {
  expect(insertConfigureCall(`import FirebaseCore\n${APP_DELEGATE}`)).toBe(CONFIGURED_APP_DELEGATE);
});

it('is idempotent', () => {
  expect(insertConfigureCall(CONFIGURED_APP_DELEGATE)).toBe(CONFIGURED_APP_DELEGATE);
});

it('throws when the insertion point is missing', () => {
  expect(() => insertConfigureCall('import React')).toThrow('AppDelegate.swift does not contain');
});
