import {type ComponentProps, use} from 'react';

import {ReadingPlaceContext} from '@/hooks/useReadingPlace';

import Words from './Words';

export default function Heading({
  level = 2,
  variant = 'heading',
  ...rest
}: ComponentProps<typeof Words> & {level?: 1 | 2 | 3}) {
  const title = level === 1 ? use(ReadingPlaceContext)?.title : undefined;
  return (
    <Words
      ref={title}
      {...rest}
      role="heading"
      aria-level={level}
      variant={variant}
    />
  );
}
