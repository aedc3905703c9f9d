/**
 * @jest-environment ./apps/mobile/test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Pacific/Auckland"}
 */
import { describeTimeZone } from '@test/describeTimeZone';

describeTimeZone('Pacific/Auckland', {
  januaryOffset: '+13:00',
  transitionSunday: '2027-04-04',
  followingMonday: '2027-04-05',
  offsetAfterTransition: '+12:00',
});
