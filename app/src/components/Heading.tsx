import type {ComponentProps} from 'react';

import Words from './Words';

export default function Heading({
  level = 2,
  variant = 'heading',
  ...rest
}: ComponentProps<typeof Words> & {level?: 1 | 2 | 3}) {
  return (
    <Words {...rest} role="heading" aria-level={level} variant={variant} />
  );
}
