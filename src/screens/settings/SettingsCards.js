import { memo, useDeferredValue } from 'react';

import AboutCard from './AboutCard.js';
import AccountCard from './AccountCard.js';
import AlertsCard from './AlertsCard.js';
import PauseCard from './PauseCard.js';
import PreferencesCard from './PreferencesCard.js';
import PrivacyCard from './PrivacyCard.js';
import RemindersCard from './RemindersCard.js';
import ScheduleCard from './ScheduleCard.js';
import SleepHoursCard from './SleepHoursCard.js';

/** Mounts `children` in a background render, after the screen's first frame. */
const Deferred = ({ children }) => useDeferredValue(true, false) && children;

// The first three cards fill a phone's screen.
const SettingsCards = ({ control, openDialog }) => (
  <>
    <PauseCard openDialog={openDialog} />
    <ScheduleCard control={control} />
    <SleepHoursCard control={control} />
    <Deferred>
      <RemindersCard control={control} />
      <AlertsCard />
      <PreferencesCard />
      <AccountCard openDialog={openDialog} />
      <PrivacyCard openDialog={openDialog} />
      <AboutCard />
    </Deferred>
  </>
);

// The screen renders again on each change of its form's state or its dialog.
export default memo(SettingsCards);
