import type { CompanionId, OutfitId, Stage, WorldId } from './catalogue';
import type { DecorationId } from './decorations';

export type Mood = 'calm' | 'glad' | 'resting';

export const COMPANION_ART: Record<CompanionId, Record<Stage, Record<Mood, number>>> = {
  blossom: {
    baby: {
      calm: require('../../assets/art/companions/blossom-baby-calm.webp'),
      glad: require('../../assets/art/companions/blossom-baby-glad.webp'),
      resting: require('../../assets/art/companions/blossom-baby-resting.webp'),
    },
    young: {
      calm: require('../../assets/art/companions/blossom-young-calm.webp'),
      glad: require('../../assets/art/companions/blossom-young-glad.webp'),
      resting: require('../../assets/art/companions/blossom-young-resting.webp'),
    },
    grown: {
      calm: require('../../assets/art/companions/blossom-grown-calm.webp'),
      glad: require('../../assets/art/companions/blossom-grown-glad.webp'),
      resting: require('../../assets/art/companions/blossom-grown-resting.webp'),
    },
    special: {
      calm: require('../../assets/art/companions/blossom-special-calm.webp'),
      glad: require('../../assets/art/companions/blossom-special-glad.webp'),
      resting: require('../../assets/art/companions/blossom-special-resting.webp'),
    },
  },
  cat: {
    baby: {
      calm: require('../../assets/art/companions/cat-baby-calm.webp'),
      glad: require('../../assets/art/companions/cat-baby-glad.webp'),
      resting: require('../../assets/art/companions/cat-baby-resting.webp'),
    },
    young: {
      calm: require('../../assets/art/companions/cat-young-calm.webp'),
      glad: require('../../assets/art/companions/cat-young-glad.webp'),
      resting: require('../../assets/art/companions/cat-young-resting.webp'),
    },
    grown: {
      calm: require('../../assets/art/companions/cat-grown-calm.webp'),
      glad: require('../../assets/art/companions/cat-grown-glad.webp'),
      resting: require('../../assets/art/companions/cat-grown-resting.webp'),
    },
    special: {
      calm: require('../../assets/art/companions/cat-special-calm.webp'),
      glad: require('../../assets/art/companions/cat-special-glad.webp'),
      resting: require('../../assets/art/companions/cat-special-resting.webp'),
    },
  },
  capybara: {
    baby: {
      calm: require('../../assets/art/companions/capybara-baby-calm.webp'),
      glad: require('../../assets/art/companions/capybara-baby-glad.webp'),
      resting: require('../../assets/art/companions/capybara-baby-resting.webp'),
    },
    young: {
      calm: require('../../assets/art/companions/capybara-young-calm.webp'),
      glad: require('../../assets/art/companions/capybara-young-glad.webp'),
      resting: require('../../assets/art/companions/capybara-young-resting.webp'),
    },
    grown: {
      calm: require('../../assets/art/companions/capybara-grown-calm.webp'),
      glad: require('../../assets/art/companions/capybara-grown-glad.webp'),
      resting: require('../../assets/art/companions/capybara-grown-resting.webp'),
    },
    special: {
      calm: require('../../assets/art/companions/capybara-special-calm.webp'),
      glad: require('../../assets/art/companions/capybara-special-glad.webp'),
      resting: require('../../assets/art/companions/capybara-special-resting.webp'),
    },
  },
  bunny: {
    baby: {
      calm: require('../../assets/art/companions/bunny-baby-calm.webp'),
      glad: require('../../assets/art/companions/bunny-baby-glad.webp'),
      resting: require('../../assets/art/companions/bunny-baby-resting.webp'),
    },
    young: {
      calm: require('../../assets/art/companions/bunny-young-calm.webp'),
      glad: require('../../assets/art/companions/bunny-young-glad.webp'),
      resting: require('../../assets/art/companions/bunny-young-resting.webp'),
    },
    grown: {
      calm: require('../../assets/art/companions/bunny-grown-calm.webp'),
      glad: require('../../assets/art/companions/bunny-grown-glad.webp'),
      resting: require('../../assets/art/companions/bunny-grown-resting.webp'),
    },
    special: {
      calm: require('../../assets/art/companions/bunny-special-calm.webp'),
      glad: require('../../assets/art/companions/bunny-special-glad.webp'),
      resting: require('../../assets/art/companions/bunny-special-resting.webp'),
    },
  },
};

export const OUTFIT_ART: Record<OutfitId, number> = {
  bow: require('../../assets/art/outfits/bow.webp'),
  scarf: require('../../assets/art/outfits/scarf.webp'),
  glasses: require('../../assets/art/outfits/glasses.webp'),
  'sun-hat': require('../../assets/art/outfits/sun-hat.webp'),
  'star-clip': require('../../assets/art/outfits/star-clip.webp'),
  bandana: require('../../assets/art/outfits/bandana.webp'),
  beanie: require('../../assets/art/outfits/beanie.webp'),
  'bow-tie': require('../../assets/art/outfits/bow-tie.webp'),
  'party-hat': require('../../assets/art/outfits/party-hat.webp'),
  beret: require('../../assets/art/outfits/beret.webp'),
  'flower-crown': require('../../assets/art/outfits/flower-crown.webp'),
  'wizard-hat': require('../../assets/art/outfits/wizard-hat.webp'),
  crown: require('../../assets/art/outfits/crown.webp'),
};

export const WORLD_ART: Record<WorldId, number> = {
  bedroom: require('../../assets/art/worlds/bedroom.webp'),
  garden: require('../../assets/art/worlds/garden.webp'),
  forest: require('../../assets/art/worlds/forest.webp'),
  seaside: require('../../assets/art/worlds/seaside.webp'),
  onsen: require('../../assets/art/worlds/onsen.webp'),
  starlight: require('../../assets/art/worlds/starlight.webp'),
};

export const DECORATION_ART: Record<DecorationId, number> = {
  'plant-succulent': require('../../assets/art/decorations/plant-succulent.webp'),
  'plant-cactus': require('../../assets/art/decorations/plant-cactus.webp'),
  'plant-tulips': require('../../assets/art/decorations/plant-tulips.webp'),
  'plant-monstera': require('../../assets/art/decorations/plant-monstera.webp'),
  'plant-bonsai': require('../../assets/art/decorations/plant-bonsai.webp'),
  'rug-round': require('../../assets/art/decorations/rug-round.webp'),
  'rug-striped': require('../../assets/art/decorations/rug-striped.webp'),
  'rug-flower': require('../../assets/art/decorations/rug-flower.webp'),
  'rug-rainbow': require('../../assets/art/decorations/rug-rainbow.webp'),
  'cushion-plain': require('../../assets/art/decorations/cushion-plain.webp'),
  'cushion-heart': require('../../assets/art/decorations/cushion-heart.webp'),
  'cushion-star': require('../../assets/art/decorations/cushion-star.webp'),
  'cushion-cat': require('../../assets/art/decorations/cushion-cat.webp'),
  'light-bedside': require('../../assets/art/decorations/light-bedside.webp'),
  'light-candle': require('../../assets/art/decorations/light-candle.webp'),
  'light-mushroom': require('../../assets/art/decorations/light-mushroom.webp'),
  'light-firefly-jar': require('../../assets/art/decorations/light-firefly-jar.webp'),
  'light-moon': require('../../assets/art/decorations/light-moon.webp'),
  'keepsake-books': require('../../assets/art/decorations/keepsake-books.webp'),
  'keepsake-picture': require('../../assets/art/decorations/keepsake-picture.webp'),
  'keepsake-teddy': require('../../assets/art/decorations/keepsake-teddy.webp'),
  'keepsake-radio': require('../../assets/art/decorations/keepsake-radio.webp'),
  'keepsake-fishbowl': require('../../assets/art/decorations/keepsake-fishbowl.webp'),
  'plant-lavender': require('../../assets/art/decorations/plant-lavender.webp'),
  'plant-fern': require('../../assets/art/decorations/plant-fern.webp'),
  'plant-lemon': require('../../assets/art/decorations/plant-lemon.webp'),
  'rug-leaf': require('../../assets/art/decorations/rug-leaf.webp'),
  'rug-cloud': require('../../assets/art/decorations/rug-cloud.webp'),
  'cushion-doughnut': require('../../assets/art/decorations/cushion-doughnut.webp'),
  'cushion-toast': require('../../assets/art/decorations/cushion-toast.webp'),
  'light-lava': require('../../assets/art/decorations/light-lava.webp'),
  'light-floor': require('../../assets/art/decorations/light-floor.webp'),
  'keepsake-clock': require('../../assets/art/decorations/keepsake-clock.webp'),
  'keepsake-yarn': require('../../assets/art/decorations/keepsake-yarn.webp'),
  'keepsake-globe': require('../../assets/art/decorations/keepsake-globe.webp'),
  'keepsake-records': require('../../assets/art/decorations/keepsake-records.webp'),
  'keepsake-guitar': require('../../assets/art/decorations/keepsake-guitar.webp'),
  'gift-robin': require('../../assets/art/decorations/gift-robin.webp'),
  'gift-mouse': require('../../assets/art/decorations/gift-mouse.webp'),
  'gift-cake-stand': require('../../assets/art/decorations/gift-cake-stand.webp'),
  'gift-seal': require('../../assets/art/decorations/gift-seal.webp'),
  'gift-frog': require('../../assets/art/decorations/gift-frog.webp'),
  'gift-ferris-wheel': require('../../assets/art/decorations/gift-ferris-wheel.webp'),
  'gift-penguin': require('../../assets/art/decorations/gift-penguin.webp'),
  'gift-owl': require('../../assets/art/decorations/gift-owl.webp'),
  'garden-sunflower': require('../../assets/art/decorations/garden-sunflower.webp'),
  'garden-strawberries': require('../../assets/art/decorations/garden-strawberries.webp'),
  'garden-watering-can': require('../../assets/art/decorations/garden-watering-can.webp'),
  'garden-birdhouse': require('../../assets/art/decorations/garden-birdhouse.webp'),
  'garden-picnic-blanket': require('../../assets/art/decorations/garden-picnic-blanket.webp'),
  'forest-toadstools': require('../../assets/art/decorations/forest-toadstools.webp'),
  'forest-pine': require('../../assets/art/decorations/forest-pine.webp'),
  'forest-lantern': require('../../assets/art/decorations/forest-lantern.webp'),
  'forest-tent': require('../../assets/art/decorations/forest-tent.webp'),
  'forest-hedgehog': require('../../assets/art/decorations/forest-hedgehog.webp'),
  'seaside-palm': require('../../assets/art/decorations/seaside-palm.webp'),
  'seaside-parasol': require('../../assets/art/decorations/seaside-parasol.webp'),
  'seaside-sandcastle': require('../../assets/art/decorations/seaside-sandcastle.webp'),
  'seaside-shell': require('../../assets/art/decorations/seaside-shell.webp'),
  'seaside-sailboat': require('../../assets/art/decorations/seaside-sailboat.webp'),
  'onsen-bamboo': require('../../assets/art/decorations/onsen-bamboo.webp'),
  'onsen-stone-lantern': require('../../assets/art/decorations/onsen-stone-lantern.webp'),
  'onsen-yuzu-tub': require('../../assets/art/decorations/onsen-yuzu-tub.webp'),
  'onsen-tea-set': require('../../assets/art/decorations/onsen-tea-set.webp'),
  'onsen-duck': require('../../assets/art/decorations/onsen-duck.webp'),
  'starlight-star-lamp': require('../../assets/art/decorations/starlight-star-lamp.webp'),
  'starlight-planet': require('../../assets/art/decorations/starlight-planet.webp'),
  'starlight-telescope': require('../../assets/art/decorations/starlight-telescope.webp'),
  'starlight-rocket': require('../../assets/art/decorations/starlight-rocket.webp'),
  'starlight-balloon': require('../../assets/art/decorations/starlight-balloon.webp'),
};

export type SpotId =
  'coin' | 'xp' | 'petal' | 'heart' | 'ball' | 'drop' | 'steps' | 'bloom' | 'teacup' | 'moon' | 'cloud' | 'basket';

export const SPOT_ART: Record<SpotId, number> = {
  coin: require('../../assets/art/spots/coin.webp'),
  xp: require('../../assets/art/spots/xp.webp'),
  petal: require('../../assets/art/spots/petal.webp'),
  heart: require('../../assets/art/spots/heart.webp'),
  ball: require('../../assets/art/spots/ball.webp'),
  drop: require('../../assets/art/spots/drop.webp'),
  steps: require('../../assets/art/spots/steps.webp'),
  bloom: require('../../assets/art/spots/bloom.webp'),
  teacup: require('../../assets/art/spots/teacup.webp'),
  moon: require('../../assets/art/spots/moon.webp'),
  cloud: require('../../assets/art/spots/cloud.webp'),
  basket: require('../../assets/art/spots/basket.webp'),
};
