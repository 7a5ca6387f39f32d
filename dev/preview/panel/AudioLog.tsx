import type { AudioLogEntry } from '../simulator/audioLog';

type Props = { entries: readonly AudioLogEntry[] };

const MAX_ENTRY_COUNT = 50;

const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium' });

export function AudioLog({ entries }: Props) {
  const newestEntries = entries.slice(-MAX_ENTRY_COUNT).reverse();
  return (
    <section>
      <h2>Audio log</h2>
      {entries.length === 0 && <p>Nothing has played yet.</p>}
      <ol>
        {newestEntries.map((entry, index) => (
          <li key={entries.length - index} className={entry.kind}>
            <time>{timeFormat.format(entry.startTimeMs)}</time>
            {entry.text}
            {entry.result === 'stopped' && ' (stopped)'}
          </li>
        ))}
      </ol>
    </section>
  );
}
