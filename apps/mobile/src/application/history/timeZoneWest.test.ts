/**
 * @jest-environment ./apps/mobile/test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { describeTimeZone } from '@test/describeTimeZone';

describeTimeZone('America/Los_Angeles', {
  januaryOffset: '-08:00',
  transitionSunday: '2027-03-14',
  followingMonday: '2027-03-15',
  offsetAfterTransition: '-07:00',
});
