import {useAtomValue} from 'jotai';
import {useEffect, useRef} from 'react';

import {transcriptAtom} from './state';

export default function Transcript() {
  const said = useAtomValue(transcriptAtom);
  const list = useRef<HTMLOListElement>(null);
  useEffect(() => {
    list.current?.scrollTo({top: list.current.scrollHeight});
  }, [said]);
  return (
    <section className="transcript">
      <h2>Transcript</h2>
      {said.length === 0 && <p>What the app says appears here.</p>}
      <ol ref={list} aria-label="Transcript" tabIndex={0}>
        {said.map((text, index) => (
          <li key={index}>{text}</li>
        ))}
      </ol>
    </section>
  );
}
