import {type Edition, LIMITS} from '@navmap/core';

/** A text for both editions, or one for each edition that has something to say. */
type Paragraph = string | Partial<Record<Edition, string>>;

interface Topic {
  title: string;
  only?: Edition;
  paragraphs: Paragraph[];
}

const TOPICS: Topic[] = [
  {
    title: 'Map and layers',
    only: 'wheelchair',
    paragraphs: [
      'The chips under the search bar switch entrances, toilets, lifts, ramps and parking on and off. Each shows how many are in view. Your choice is kept.',
      'Press a marker to open its place. A marker with a number holds several: press it to zoom in. The list has the same facilities, nearest first.',
      'What is known not to be accessible has no marker. You can still read about it on the page of its place.',
    ],
  },
  {
    title: 'Where am I',
    only: 'blind',
    paragraphs: [
      'It says the nearest address and the way you face. Indoors, near a beacon, it says the floor and the zone instead.',
      'Point the top of the phone ahead of you. With no compass, it says only where you are. Repeat says it again.',
    ],
  },
  {
    title: 'Radar',
    only: 'blind',
    paragraphs: [
      "Radar lists what is around you, nearest first, and says the nearest few. Directions are on a clock face: 12 o'clock is straight ahead, and 3 o'clock is to your right.",
      'It refreshes each time you move 10 metres. Swipe through the list, and double-tap to open a place. Set its radius in Settings.',
    ],
  },
  {
    title: 'Layers',
    only: 'blind',
    paragraphs: [
      'Layers decide which facilities Radar and Indoor preview list, such as toilets, lifts and tactile paths. Switch them in Settings.',
      'Radar tells you when your layers hide something. They never change Search, a route or the page of a place.',
    ],
  },
  {
    title: 'Search',
    paragraphs: [
      'Type a name, a street or a kind of place. Capitals, accents and one wrong letter do not matter. With nothing typed, you get the nearest places.',
      'Filter keeps only the places that have one kind of facility, such as toilets.',
    ],
  },
  {
    title: 'Places and entrances',
    paragraphs: [
      'The page of a place lists its entrances and facilities, and what the map knows of each. Unknown means that nobody has recorded it: it may be fine, or it may have steps.',
      'Go asks which entrance you want. The most accessible one is chosen for you, unless you opened the place at a particular door.',
      'Door not mapped means that the map has no door for this place. The route then ends on its street side, and you look for the door from there.',
    ],
  },
  {
    title: 'Indoor preview',
    paragraphs: [
      'Where the floors of a building are mapped, the page of its place has Indoor preview.',
      {
        wheelchair:
          'Choose a floor to see its plan, with the facilities of the layers that are on.',
        blind:
          'Choose a floor to get a list of its rooms, with the facilities of the layers that are on.',
      },
      'Routes end at the entrance. They do not lead through rooms.',
    ],
  },
  {
    title: 'Route preview',
    paragraphs: [
      'Before you set off, it gives the distance, the time, every instruction, and what to expect on the way.',
      {
        wheelchair:
          'A route takes no stairs, escalators or raised kerbs that are on the map. If there is no such way, it says No step-free route, and offers entrances that you can reach.',
        blind:
          'A route prefers crossings with sound or signals, and tactile paving. It may take stairs or an unmarked crossing, and always says so.',
      },
      'A map can be wrong or out of date, so trust what you find on the street.',
    ],
  },
  {
    title: 'Live navigation',
    paragraphs: [
      'Start navigation speaks each turn before you reach it, with its angle, and again at the turn. Set how far ahead in Settings. Repeat says the instruction again.',
      'If you stray more than 25 metres, it says Recalculating and finds a new route to the same entrance. Where your position is lost, use Next and Previous.',
      'It describes a crossing, but cannot tell when it is safe to cross.',
    ],
  },
  {
    title: 'Simulated navigation',
    paragraphs: [
      'Simulate reads the whole route aloud while you stay where you are. You can pause, resume and skip.',
      'It works with location off. The route then starts from your last known position or the city centre, and says which.',
    ],
  },
  {
    title: 'Bus',
    paragraphs: [
      'Choose a stop to get its next buses, then a line to watch. The app tells you when the bus is 2 stops away, and again when it is arriving.',
      'A watch goes on with the screen locked. It ends when the bus has gone, or when you leave the page of the stop.',
      'Scheduled means that the time is from the timetable. Stale means that live data is over 90 seconds old. With either, no arrival is announced.',
    ],
  },
  {
    title: 'Beacons',
    only: 'blind',
    paragraphs: [
      'Some buildings have Bluetooth beacons. While the app is open, it says where you are as you come near one, at most once a minute for each.',
      'Beacons need Bluetooth. Settings tells you if it is off.',
    ],
  },
  {
    title: 'Favourites',
    only: 'blind',
    paragraphs: [
      'On the page of a place, press the star beside Go. If you are signed out, you sign in first, and the place is then saved.',
      'Open Favourites from Home. Each one has Rename and Delete after it.',
    ],
  },
  {
    title: 'Your account',
    paragraphs: [
      `Only favourites, in the blind edition, need an account. Sign in with a phone number or an e-mail address. You get a six-digit code that works for ${LIMITS.codeLifetimeMinutes} minutes.`,
      'Sign out and Delete account are in Settings. Deleting removes your favourites, and unlinks your feedback from you.',
    ],
  },
  {
    title: 'Settings',
    paragraphs: [
      'Change the edition, how far ahead a turn is announced, the speech rate and the text size. Each edition keeps its own layers.',
      'If the text size of your phone is larger than the one set here, the larger applies, up to double.',
    ],
  },
  {
    title: 'With no connection',
    paragraphs: [
      'Places that you opened in the last 7 days stay on the phone, and Search still finds those. They are marked Offline, showing saved data.',
      'New routes, bus times and sending feedback need a connection. Navigation that has started goes on without one.',
    ],
  },
  {
    title: 'Feedback',
    paragraphs: [
      'Tell the team about a bug, an error in the map, or a suggestion. To report a wrong door or facility, use Feedback on this place, at the end of its page.',
      'If sending fails, your text is kept so that you can send it later.',
    ],
  },
];

export function helpTopicsOf(edition: Edition) {
  return TOPICS.filter(({only = edition}) => only === edition).map(
    ({title, paragraphs}) => ({
      title,
      paragraphs: paragraphs.flatMap(text =>
        typeof text === 'string' ? text : (text[edition] ?? []),
      ),
    }),
  );
}
