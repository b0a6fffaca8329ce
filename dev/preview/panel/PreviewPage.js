import { useState } from 'react';
import { DeviceSection, PermissionsSection } from './DeviceSections.js';
import { LoginsSection } from './LoginsSection.js';
import { AlertsSection, MailSection, SharesSection } from './OutputSections.js';
import { RideSection } from './RideSection.js';

// Must match the breakpoint in panel.css.
const PHONE_URL = window.matchMedia('(min-width: 760px)').matches
  ? '/phone.html?systemBars'
  : '/phone.html';

export const PreviewPage = () => {
  const [controls, setControls] = useState(null);

  const handlePhoneLoad = ({ target: { contentWindow } }) =>
    setControls(
      contentWindow.phoneControls && {
        ...contentWindow.phoneControls,
        restartApp: () => contentWindow.location.reload(),
      },
    );

  return (
    <main>
      <div className="phone-frame">
        <iframe title="Hoofspoor" src={PHONE_URL} onLoad={handlePhoneLoad} />
      </div>
      <aside>
        <header>
          <h1>Hoofspoor preview</h1>
          <p>The real app and server. These controls stand in for the phone.</p>
        </header>
        {controls && (
          <div className="sections">
            <div>
              <LoginsSection controls={controls} />
              <RideSection controls={controls} />
              <SharesSection controls={controls} />
            </div>
            <div>
              <DeviceSection controls={controls} />
              <PermissionsSection controls={controls} />
              <MailSection />
              <AlertsSection controls={controls} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
};
