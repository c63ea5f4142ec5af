export const home = {
  foldClothes: {
    cues: 'fold, folding, ironing, iron+shirt*, put away+clothes, put away+laundry',
    steps: [
      'Tip the clothes onto the bed',
      'Put on something to listen to',
      'Start with the five biggest things',
      'Put one pile away',
      'Do the rest, neat or not',
    ],
  },
  laundry: {
    cues: 'laundry, washing, wash+clothes, wash+towels',
    steps: [
      'Pick up five things to wear again or wash',
      'Carry one load to the machine',
      'Start it and set a timer',
      'Hang it up, or move it to the dryer',
    ],
  },
  dishes: {
    cues: 'dishes, dishwasher, washing up, wash up',
    steps: [
      'Run the warm water',
      'Bring the dishes to the sink',
      'Wash just the cups',
      'Do five more things',
      'Leave the pans to soak',
    ],
  },
  fridge: {
    cues: 'fridge, freezer, refrigerator',
    steps: ['Put a bin bag by the fridge', 'Empty one shelf', 'Wipe that shelf', 'Put back what you still want'],
  },
  kitchen: {
    cues: 'kitchen, oven, stove',
    steps: ['Throw away three bits of rubbish', 'Move the dishes to the sink', 'Put the food away', 'Wipe one surface'],
  },
  bathroom: {
    cues: 'bathroom, toilet, clean+shower, clean+bath, bathtub',
    steps: [
      'Put the cleaner and a cloth in the bathroom',
      'Clear around the sink and wipe it',
      'Do the toilet',
      'Rinse the bath or shower',
      'Hang a fresh towel',
    ],
  },
  floors: {
    cues: 'vacuum*, hoover*, mop, mopping, sweep, floor, floors',
    steps: [
      'Get out the vacuum or the broom',
      'Pick things up in one room',
      'Do the middle of that room',
      'Do the edges, if you feel like it',
    ],
  },
  sheets: {
    cues: 'sheets, bedding, duvet, change+bed',
    steps: ['Pull off the pillowcases', 'Take off the rest', 'Put on the bottom sheet', 'Do the pillows and the cover'],
  },
  rubbish: {
    cues: 'trash, rubbish, garbage, bins, bin, recycling',
    steps: ['Tie up the fullest bag', 'Put in a fresh one', 'Slip on some shoes', 'Carry it out'],
  },
  declutter: {
    cues: 'declutter*, closet, wardrobe, garage, donate, drawer*, attic, basement, clear out',
    steps: [
      'Get one empty bag',
      'Choose one shelf or drawer',
      'Take out three things you’re done with',
      'Put the rest back',
      'Leave the bag by the door',
    ],
  },
  mealPlan: {
    cues: 'meal plan*, meal prep*, plan+meals, plan+dinners',
    steps: [
      'Write down one meal you like',
      'See what’s in the cupboard',
      'Add two more easy meals',
      'List what’s missing',
    ],
  },
  cook: {
    cues: 'cook*, bake, make+dinner, make+lunch, make+breakfast',
    steps: [
      'Choose the easiest thing to make',
      'Clear a little space',
      'Set out what you need',
      'Do the first bit of chopping or boiling',
    ],
  },
  plants: {
    cues: 'plants, garden*, weed, weeding, mow, lawn, repot*',
    steps: [
      'Go and look at the plants',
      'Fetch the can or the tool you need',
      'Look after one pot or one patch',
      'Carry on for five minutes',
    ],
  },
  repair: {
    cues: 'repair*, fix, broken, leak*, assemble, mend',
    steps: [
      'Take a photo of what needs doing',
      'Write one line on what’s wrong',
      'Find the instructions, or someone to ask',
      'Gather what you need',
      'Give it ten minutes',
    ],
  },
  moving: {
    cues: 'move house, moving, move out, movers',
    steps: [
      'Find one box',
      'Fill it with things you rarely use',
      'Write the room on it',
      'List who needs the new address',
      'Choose the next corner',
    ],
  },
  packing: {
    cues: 'pack, packing, suitcase',
    steps: [
      'Put the open bag on the bed',
      'Add tickets, ID and chargers',
      'Count the days and lay out clothes',
      'Add your wash things',
      'Note what goes in last',
    ],
  },
  trip: {
    cues: 'trip, holiday, vacation, flight*, hotel*, travel',
    steps: [
      'Write down the dates',
      'Decide roughly what to spend',
      'Look at three options',
      'Choose one that’s good enough',
      'Keep the details in one place',
    ],
  },
  room: {
    cues: 'tidy*, clean*, mess, messy, organize, organise, bedroom, room, desk',
    steps: [
      'Put on a song',
      'Gather the rubbish in a bag',
      'Take cups and plates to the kitchen',
      'Put the clothes in one pile',
      'Clear one surface',
    ],
  },
};
