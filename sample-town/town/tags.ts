import type {Tags} from './Drawing';

export const address = (street: string, number: number): Tags => ({
  'addr:street': street,
  'addr:housenumber': String(number),
});

export const RAMP: Tags = {
  incline: '5%',
  'ramp:wheelchair': 'yes',
  wheelchair: 'yes',
  handrail: 'yes',
  width: '1.5',
};

export const DISABLED_BAY: Tags = {
  amenity: 'parking_space',
  parking_space: 'disabled',
  wheelchair: 'yes',
};

export const SERVICE_DESK: Tags = {
  amenity: 'reception_desk',
  level: '0',
  wheelchair: 'yes',
};
