import type {ComponentProps} from 'react';

import Announced from './Announced';
import Notice from './Notice';

/** A notice that must be heard when it appears. */
export default function SpokenNotice(props: ComponentProps<typeof Notice>) {
  return (
    <Announced text={props.text}>
      <Notice {...props} />
    </Announced>
  );
}
