// The thread that `tileCutter` keeps.
import {workerData} from 'piscina';

import {createBasemap} from './basemap';

const {tile} = createBasemap(workerData);

export default ([z, x, y]: number[]) => tile(z, x, y);
