import {type Edition, LIMITS} from '@navmap/core';

/** A text for both editions, or one for each edition that has something to say. */
type Paragraph = string | Partial<Record<Edition, string>>;

interface Topic {
  title: string;
  only?: Edition;
  paragraphs: Paragraph[];
}

/** Words in quotation marks are the app's own, and a test holds them to that. */
const TOPICS: Topic[] = [
  {
    title: 'Map and layers',
    only: 'wheelchair',
    paragraphs: [
      'The buttons under the search bar switch entrances, toilets, lifts, ramps and parking on and off. Each shows how many are in view. With large text, press “Layers” to get them.',
      'On a marker, a tick means accessible, a warning sign means limited, and a question mark means that the map does not say. “Legend” explains the rest.',
      'Press a marker to open its place. A marker with a number holds several. The list has the same facilities, nearest first, and works with a screen reader.',
      'What is known not to be accessible has no marker. You can still read about it on the page of its place.',
    ],
  },
  {
    title: 'Where am I',
    only: 'blind',
    paragraphs: [
      'It says the nearest address and the way you face. Where a building has beacons, it says your floor, and close to one, the zone.',
      'Point the top of the phone ahead of you. With no compass, it says only where you are. “Repeat” says it again.',
      'With no connection it cannot find the address. It says it once it can.',
    ],
  },
  {
    title: 'Radar',
    only: 'blind',
    paragraphs: [
      "Radar lists the places, facilities and crossings around you, and says the nearest three. Directions are on a clock face: 12 o'clock is straight ahead, and 3 o'clock is to your right.",
      'It refreshes each time you move 10 metres. With a screen reader on, the rows keep their order for 50 metres, so that you keep your place.',
      'Swipe through the list, and double-tap to open a place. “Radar radius”, in Settings, sets how far it looks.',
    ],
  },
  {
    title: 'Layers',
    only: 'blind',
    paragraphs: [
      'A layer is one kind of thing, such as toilets, crossings or shops. Switch them in Settings.',
      'They decide what Radar lists, which facilities Indoor preview lists, and what you are told as you pass it. Radar tells you when your layers hide something.',
      'They never change Search, a route or the page of a place. The stairs and crossings on your route are always told.',
    ],
  },
  {
    title: 'Search',
    paragraphs: [
      'Type a name, an address, a stop, or a kind of place such as pharmacy. Capitals, accents and a small typing mistake do not matter.',
      'With nothing typed, you get kinds to choose from, your recent places and what is near. Recent places stay on this phone. “Clear” removes them.',
      '“Filter” keeps only the places that have one kind of facility, such as toilets.',
      {
        wheelchair:
          '“Accessible only” keeps the places marked accessible or limited. “Map view” shows the results on the map.',
      },
    ],
  },
  {
    title: 'Nearest toilet',
    paragraphs: [
      {
        blind:
          '“Nearest toilet”, on Home, gives a route to the toilet that is the shortest walk away.',
        wheelchair:
          'The toilet button on Home gives a route to the nearest toilet that is marked accessible and that you can reach.',
      },
      'It leaves out those that are known to be shut now.',
    ],
  },
  {
    title: 'Places and entrances',
    paragraphs: [
      'The page of a place lists its entrances and facilities. Where the map has them, it also gives the floor, the opening hours and a number to ring.',
      'Unknown means that nobody has recorded it. It may be fine, or it may have steps, so ring ahead if you can.',
      '“Go” asks which entrance you want. The most accessible one is chosen for you. If you opened the place at one door or facility, that is chosen instead.',
      '“Door not mapped” means that the map has no door for this place. The route then ends on its street side, and you look for the door from there.',
    ],
  },
  {
    title: 'Indoor preview',
    paragraphs: [
      'Where the floors of a building or a station are mapped, its page has “Indoor preview”.',
      {
        wheelchair:
          'Choose a floor to see its plan, with the facilities of the layers that are on.',
        blind:
          'Choose a floor to get a list of its rooms, with the facilities of the layers that are on.',
      },
      'A distance from the lift or the stairs is in a straight line.',
      'A route goes indoors only where paths are mapped there. Otherwise it ends at the door, and says what is left.',
    ],
  },
  {
    title: 'My needs',
    paragraphs: [
      {
        wheelchair:
          'In Settings, under “My needs”, choose your wheelchair or walking frame. You can then change the highest kerb, the steepest slope and the least width, and avoid cobbles.',
        blind:
          'In Settings, switch on “Avoid stairs” for routes with no stairs or escalators.',
      },
      {
        wheelchair:
          'A limit holds only where the map has a figure. Many kerbs and slopes have none.',
      },
    ],
  },
  {
    title: 'Route preview',
    paragraphs: [
      'Before you set off, it gives the distance, the time, what to expect on the way, and every instruction.',
      {
        wheelchair:
          'A route takes no stairs or escalators that are on the map, and keeps to your needs. If there is no such way, it says “No step-free route”, and offers any entrances that you can reach.',
        blind:
          'A route prefers crossings with sound or signals, and tactile paving. It may take stairs or an unmarked crossing, and then says so.',
      },
      'Where a slightly longer way has much less of a hazard, such as cobbles, you can choose between the two.',
      'To check a trip that starts somewhere else, press “From” and choose the place.',
      'A map can be wrong or out of date, so trust what you find on the street.',
    ],
  },
  {
    title: 'Live navigation',
    paragraphs: [
      '“Start navigation” speaks each turn before you reach it, with its angle, and again at the turn. It also warns of the hazards that are on the map.',
      'The phone vibrates once for a turn, twice for a crossing, and three times when you arrive.',
      '“Repeat” says the instruction again. With VoiceOver, so does a double tap with two fingers. “Where am I” says the street and how far is left.',
      'If you stray more than 25 metres, it says “Recalculating” and finds a new route. Where your position is lost, use “Next” and “Previous”.',
      'You can lock the phone. “End” stops the guidance. If the app closes on the way, Home offers “Resume” for an hour.',
    ],
  },
  {
    title: 'Crossing a street',
    paragraphs: [
      {
        blind:
          "The route tells you which side of the street it takes. If you are across from it, press “I'm on the other side” for a route from there.",
      },
      {
        blind:
          'Before a crossing you hear the street, the kind of crossing, and what the map knows that helps, such as a push button or an island.',
      },
      'The app describes a crossing, but cannot tell when it is safe to cross.',
    ],
  },
  {
    title: "Can't get through",
    paragraphs: [
      "At a broken lift, a locked door or a blocked path, press “Can't get through”, then choose what is in the way. You get a way round, or are told that there is none. “Undo” takes it back.",
      'Your routes avoid that spot for 24 hours. To end that sooner, press “Forget this spot” in Route preview.',
      "It changes nobody else's route. “Tell the team” lets you send the spot with its position, so that they can close it for everyone.",
    ],
  },
  {
    title: 'Simulated navigation',
    paragraphs: [
      '“Simulate” reads the whole route aloud while you stay where you are. You can pause, resume and skip.',
      'It works with location off. Unless you choose a start, the route then begins at your last known position or the city centre, and says which.',
    ],
  },
  {
    title: 'Bus',
    paragraphs: [
      'Bus lists the nearest stops, where their buses go, and what is known of boarding with a wheelchair. “Go” gives a route to the stop.',
      'Open a stop for its next buses. Scheduled means that the time is from the timetable. Stale means that live data is over 90 seconds old. With either, no arrival is announced.',
      'Press “Watch” on one line or several. You hear when the bus is 2 stops away, when it is expected in under a minute, and if its live data is lost.',
      'It says “arriving now” only when live data puts the bus at the stop, or pulling in.',
      'A watch goes on after you leave the page or lock the phone. Home shows it, with a button to stop it. It ends when the bus has gone, after two hours, or when the app is closed.',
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
      'On the page of a place or an address, press “Add Favourite”, the star beside Go. If you are signed out, you sign in first, and the place is then saved.',
      'Open Favourites from Home. Each one has “Rename” and “Delete” after it. Once you delete one, “Undo” takes the place of Rename, until you leave the page.',
    ],
  },
  {
    title: 'Your account',
    paragraphs: [
      `Only favourites, in the blind edition, need an account. Sign in with a phone number or an e-mail address. You get a six-digit code that works for ${LIMITS.codeLifetimeMinutes} minutes.`,
      'For a phone number from another country, start with plus and its country code.',
      '“Sign out” and “Delete account” are in Settings. Both remove your unsent feedback from this phone. Deleting also removes your favourites, and unlinks the feedback that you sent from you.',
    ],
  },
  {
    title: 'Settings',
    paragraphs: [
      'Change the text size, the edition, your needs, how far ahead a turn is announced, and the speech rate. Each edition keeps its own layers.',
      'For quieter guidance, switch off “Layers on the way” or “Vibration”.',
      'If the text size of your phone is larger than the one set here, the larger applies, up to double.',
    ],
  },
  {
    title: 'With no connection',
    paragraphs: [
      'Places and areas that you opened in the last 7 days stay on the phone, and Search still finds their places. They are marked “Offline, showing saved data”.',
      'New routes, bus times and sending feedback need a connection. Navigation that has started goes on without one, but cannot find a new way.',
    ],
  },
  {
    title: 'Feedback',
    paragraphs: [
      'Tell the team about a bug, an error in the map, or a suggestion. To report a wrong door or facility, use “Feedback on this place”, at the end of its page.',
      'A message that is not sent yet stays on this phone. Open Feedback to find it and send it.',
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
