import { useCallback, useRef, useState } from 'react';
import { createDevServerClient } from '../../fakes/devServerClient';
import { AudioLog } from './AudioLog';
import { CarControls } from './CarControls';
import { DeviceControls } from './DeviceControls';
import { SelectField } from './SelectField';
import { usePolledValue } from './usePolledValue';

const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 844, height: 390 },
];

const devServer = createDevServerClient(API_BASE_URL);

/** The phone is an iframe, so that the app's window is the phone's screen. */
export function PreviewPage() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]!);
  const [fontScale, setFontScale] = useState(1);

  // A new object each time, so that the controls show the simulator's current state.
  const readPhone = useCallback(
    () => ({ simulator: frame.current?.contentWindow?.simulator }),
    [],
  );
  const simulator = usePolledValue(readPhone, 200)?.simulator;
  const signInCode = usePolledValue(devServer.getSignInCode, 1500);

  return (
    <main>
      <iframe
        ref={frame}
        title="Phone"
        src={`/phone.html?fontScale=${fontScale}`}
        {...screenSize}
      />
      <aside>
        <section>
          <h2>Last sign-in code</h2>
          {signInCode ? (
            <output>{signInCode}</output>
          ) : (
            <p>Enter any email address on the phone.</p>
          )}
        </section>
        {simulator && (
          <CarControls simulator={simulator} devServer={devServer} />
        )}
        <section>
          <h2>Phone</h2>
          {simulator && <DeviceControls simulator={simulator} />}
          <SelectField
            label="Screen"
            value={screenSize}
            options={SCREEN_SIZES}
            formatOption={({ width, height }) => `${width} × ${height}`}
            onChange={setScreenSize}
          />
          <SelectField
            label="Text size"
            value={fontScale}
            options={[1, 1.5, 2]}
            formatOption={scale => `${scale * 100}%`}
            onChange={setFontScale}
          />
        </section>
        {simulator && <AudioLog entries={simulator.getAudioLog()} />}
      </aside>
    </main>
  );
}
