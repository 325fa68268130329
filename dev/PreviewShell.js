import { useEffect, useRef, useState } from 'react';

import { MINUTE_MS } from '../constants/time';
import { getDeviceTimeZone } from '../services/device.service';
import { formatDateTime, formatDuration } from '../utils/format';
import { SAMPLE_LOGS } from './sampleLogs';

const STATUS_POLL_INTERVAL_MS = 500;
const CLOCK_STEPS_MIN = [1, 15, 60, 270, 660, 1440];
const SWITCH_LABELS = {
  notifications: 'Notifications allowed',
  exactAlarms: 'Exact alarms allowed',
  shouldThrow: 'Scheduling throws',
};

const STYLESHEET = `
  main { display: flex; flex: 1; justify-content: center; gap: 28px; padding: 16px; overflow: auto; background: #24272b; color: #e6e6e6; color-scheme: dark; font: 13px/1.4 system-ui, sans-serif; }
  iframe { flex: none; width: 390px; height: 763px; padding: 47px 0 34px; border: 1px solid #444; border-radius: 34px; background: #000; }
  aside { width: 300px; }
  h2 { margin: 16px 0 6px; font-size: 13px; }
  button { margin: 0 4px 4px 0; }
  label { display: block; }
  p { margin: 0 0 6px; }
`;

export default function PreviewShell() {
  const frameRef = useRef(null);
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const interval = setInterval(
      () => setStatus(frameRef.current.contentWindow.previewControls?.getStatus()),
      STATUS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  const getControls = () => frameRef.current.contentWindow.previewControls;
  const formatInstant = (instant) => formatDateTime(instant, getDeviceTimeZone());
  const renderAlert = ({ id, fireAt, sound, title, body }) => (
    <p key={id}>
      {formatInstant(fireAt)} ({sound.toLowerCase()})<br />
      <b>{title}</b> {body}
    </p>
  );

  async function loadSample(sample) {
    await getControls().storeSample(sample);
    frameRef.current.contentWindow.location.reload();
  }

  return (
    <main>
      <style>{STYLESHEET}</style>
      <iframe ref={frameRef} title="Hourhaul" src="/?app" />
      <aside>
        {status && (
          <>
            <h2>Sample logs</h2>
            {Object.entries(SAMPLE_LOGS).map(([name, sample]) => (
              <button key={name} onClick={() => loadSample(sample)}>
                {name}
              </button>
            ))}
            <h2>Clock: {formatInstant(status.now)}</h2>
            {CLOCK_STEPS_MIN.map((stepMin) => (
              <button key={stepMin} onClick={() => getControls().advanceClock(stepMin * MINUTE_MS)}>
                +{formatDuration(stepMin)}
              </button>
            ))}
            <h2>Alert scheduler</h2>
            {Object.entries(SWITCH_LABELS).map(([name, label]) => (
              <label key={name}>
                <input
                  type="checkbox"
                  checked={status.switches[name]}
                  onChange={({ target }) => getControls().setSwitches({ [name]: target.checked })}
                />
                {label}
              </label>
            ))}
            <h2>Ongoing notification</h2>
            <p>
              <b>{status.ongoing?.text.title ?? 'None'}</b> {status.ongoing?.text.body}
            </p>
            <h2>Delivered: {status.delivered.length}</h2>
            {status.delivered.slice(-3).map(renderAlert)}
            <h2>Pending: {status.pending.length}</h2>
            {status.pending.slice(0, 4).map(renderAlert)}
          </>
        )}
      </aside>
    </main>
  );
}
