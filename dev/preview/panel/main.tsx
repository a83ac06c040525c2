// The preview page: the app in a phone-sized frame, with the dev panel beside it.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { Choice } from './Choice';
import { DeviceSection } from './DeviceSection';
import { InboxSection, OutgoingSection } from './InboxSections';
import { LoginSection } from './LoginSection';
import { ClockAndPayoutSection, NotificationSection } from './ServerSections';

const SCREEN_SIZES = ['390 × 844', '360 × 640'];

function Preview() {
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]);
  const [isPhoneRunning, setIsPhoneRunning] = useState(true);
  const [width, height] = screenSize.split(' × ');

  // A running app could write the cache of the old account back after the change.
  function relaunchPhone(changeStorage: () => void) {
    flushSync(() => setIsPhoneRunning(false));
    changeStorage();
    setIsPhoneRunning(true);
  }

  return (
    <>
      {isPhoneRunning && (
        <iframe
          title="Phone"
          src={`phone.html${location.search}`}
          width={width}
          height={height}
        />
      )}
      <aside>
        <LoginSection relaunchPhone={relaunchPhone} />
        <InboxSection title="SMS inbox" path="/dev/sms" />
        <DeviceSection>
          <Choice
            label="Screen"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
        </DeviceSection>
        <ClockAndPayoutSection />
        <NotificationSection />
        <InboxSection title="E-mail inbox" path="/dev/mail" />
        <OutgoingSection />
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider
    client={
      new QueryClient({
        defaultOptions: { queries: { retry: true, retryDelay: 1500 } },
      })
    }
  >
    <Preview />
  </QueryClientProvider>,
);
