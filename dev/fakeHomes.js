/** Homes for the fake gateway. A home is `{ lights, groups }`. */

const FIRST_LIGHT_ID = 65537;
const FIRST_GROUP_ID = 131073;
const WARM_WHITE = { xy: [0.458, 0.41], mired: 370 };

const LARGE_HOME_ROOMS = [
  'Living room and dining area by the terrace',
  'Küche',
  'Upstairs hallway',
  'Guest bedroom above the garage',
  'Basement bar 🍹',
];
const LARGE_HOME_BULBS = [
  { name: 'Pendant over the long oak table, window side' },
  { name: 'Floor lamp behind the reading chair' },
  { name: 'Spot 1' },
  { name: 'Spot 2' },
  { name: 'Spot 3' },
  { name: 'Wall light left of the door' },
  { name: 'Wall light right of the door' },
  { name: 'Shelf', on: false },
  { name: 'Ceiling', type: 'spectrum' },
  { name: 'Cabinet', type: 'white' },
];

/** A bulb is a partial Light with the name of its `room`, if it has one. */
function createHome(bulbs) {
  const rooms = [...new Set(bulbs.flatMap(({ room }) => room ?? []))];
  const lights = bulbs.map(({ room, type = 'color', ...fields }, index) => ({
    id: FIRST_LIGHT_ID + index,
    type,
    reachable: true,
    on: true,
    brightness: 200,
    colorXY: type === 'color' ? WARM_WHITE.xy : null,
    mired: type === 'spectrum' ? WARM_WHITE.mired : null,
    groupIds: room ? [FIRST_GROUP_ID + rooms.indexOf(room)] : [],
    ...fields,
  }));
  const groups = rooms.map((name, index) => {
    const id = FIRST_GROUP_ID + index;
    const members = lights.filter((light) => light.groupIds.includes(id));
    return { id, name, lightIds: members.map((light) => light.id) };
  });
  return { lights, groups };
}

export function createDefaultHome() {
  return createHome([
    { room: 'Living room', name: 'Sofa lamp', colorXY: [0.5, 0.24] },
    { room: 'Living room', name: 'Bookshelf', colorXY: [0.17, 0.16], brightness: 152 },
    { room: 'Living room', name: 'Window', colorXY: [0.55, 0.41], brightness: 254 },
    { room: 'Living room', name: 'Ceiling', type: 'spectrum' },
    { room: 'Kitchen', name: 'Island', colorXY: [0.25, 0.5], brightness: 178 },
    { room: 'Kitchen', name: 'Counter', reachable: false, on: false },
    { room: 'Kitchen', name: 'Pantry', type: 'white', on: false },
  ]);
}

export function createColorHome(lightCount) {
  return createHome(
    Array.from({ length: lightCount }, (_, index) => ({ name: `Bulb ${index + 1}` })),
  );
}

export function createLargeHome() {
  return createHome(
    LARGE_HOME_ROOMS.flatMap((room) =>
      LARGE_HOME_BULBS.map((bulb) => ({ ...bulb, room, name: `${bulb.name} (${room})` })),
    ),
  );
}
