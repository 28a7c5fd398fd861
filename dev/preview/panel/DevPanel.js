import { useSyncExternalStore } from 'react';

import ActivitySection from './ActivitySection.js';
import ClockSection from './ClockSection.js';
import DeviceSection from './DeviceSection.js';
import InboxSection from './InboxSection.js';
import LoginSection from './LoginSection.js';
import NotificationSection from './NotificationSection.js';
import ServerSection from './ServerSection.js';
import WidgetSection from './WidgetSection.js';

const SECTIONS = [
  LoginSection,
  ClockSection,
  DeviceSection,
  ServerSection,
  WidgetSection,
  NotificationSection,
  ActivitySection,
  InboxSection,
];

const DevPanel = ({ simulator }) => {
  const state = useSyncExternalStore(
    simulator.device.subscribe,
    simulator.device.getState,
  );
  return SECTIONS.map((PanelSection, index) => (
    <PanelSection key={index} {...simulator} state={state} />
  ));
};

export default DevPanel;
