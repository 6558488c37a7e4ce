import {exportRecords} from '../exportRecords';
import {deskForEachTest, SPOT, TeamDesk} from './teamDesk';

let desk: TeamDesk;
deskForEachTest(fresh => (desk = fresh));

const closure = (until: string) =>
  `id,lat,lng,floor,until,note\nlift,${SPOT},-1,${until},Lift broken`;

it.each([
  '2027-01-31',
  "'2027-01-31",
  '2027/1/31',
  '2027-01-31 00:00:00',
  '31.01.2027',
  '31/01/2027',
  '1/31/2027',
  '31 Jan 2027',
])(
  'a spot closed until %s opens at the next midnight in the city',
  async until => {
    await desk.import(closure(until));
    expect(desk.city.closures).toEqual([
      {
        id: 'lift',
        lat: 31.2278,
        lng: 121.4682,
        floor: -1,
        until: Date.parse('2027-02-01T00:00+08:00'),
        note: 'Lift broken',
      },
    ]);
  },
);

it.each(['31/01/27', '2027-02-30', '46418', 'soon'])(
  '%s is refused as a date',
  async until => {
    await expect(desk.import(closure(until))).rejects.toThrow(
      /row 2, column until: .* is not a date like 2027-01-31/,
    );
  },
);

it('a date that reads two ways is refused with both', async () => {
  await expect(desk.import(closure('03/04/2027'))).rejects.toThrow(
    'could be 2027-04-03 or 2027-03-04',
  );
});

it('a closure needs its last day', async () => {
  await expect(desk.import(closure(''))).rejects.toThrow(/needs: until/);
});

it('a closure is prolonged and lifted by its id', async () => {
  await desk.import(closure('2027-01-31'));
  await desk.import('id,until\nlift,2027-02-28');
  expect(desk.city.closures).toMatchObject([
    {floor: -1, until: Date.parse('2027-03-01T00:00+08:00')},
  ]);
  await desk.import('id,removed\nlift,yes');
  expect(desk.city.closures).toEqual([]);
});

it.each([undefined, 'closures'] as const)(
  'the export of %s carries it to another installation',
  async only => {
    await desk.import(closure('2027-01-31'));
    const other = await new TeamDesk(desk.map).import(
      exportRecords(desk.map.records, desk.team, only),
    );
    expect(other.city.closures).toEqual(desk.city.closures);
    expect(other.city.closures).toHaveLength(1);
  },
);
