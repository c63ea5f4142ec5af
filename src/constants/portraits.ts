import type { CompanionId, Stage } from './catalogue';

/** Small PNGs: a widget has little memory, and the system draws them, not the app. */
export const PORTRAITS: Record<CompanionId, Record<Stage, number>> = {
  blossom: {
    baby: require('../../assets/widgets/blossom-baby.png'),
    young: require('../../assets/widgets/blossom-young.png'),
    grown: require('../../assets/widgets/blossom-grown.png'),
    special: require('../../assets/widgets/blossom-special.png'),
  },
  cat: {
    baby: require('../../assets/widgets/cat-baby.png'),
    young: require('../../assets/widgets/cat-young.png'),
    grown: require('../../assets/widgets/cat-grown.png'),
    special: require('../../assets/widgets/cat-special.png'),
  },
  capybara: {
    baby: require('../../assets/widgets/capybara-baby.png'),
    young: require('../../assets/widgets/capybara-young.png'),
    grown: require('../../assets/widgets/capybara-grown.png'),
    special: require('../../assets/widgets/capybara-special.png'),
  },
  bunny: {
    baby: require('../../assets/widgets/bunny-baby.png'),
    young: require('../../assets/widgets/bunny-young.png'),
    grown: require('../../assets/widgets/bunny-grown.png'),
    special: require('../../assets/widgets/bunny-special.png'),
  },
};
