import {useCity} from '@/hooks/useCity';

import Words from './Words';

export default function CityCredit() {
  const {data: city} = useCity();
  return city ? (
    <Words variant="small" tone="muted">
      {city.attribution}
    </Words>
  ) : null;
}
