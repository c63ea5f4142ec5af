import type { DayPart, RoomStyleId, Season } from './roomStyles';

export const FURNITURE_ART: number = require('../../assets/art/room/furniture.webp');

export const STYLE_ART: Record<RoomStyleId, { layer: number; sample: number }> = {
  'wallpaper-daisies': {
    layer: require('../../assets/art/room/wallpaper-daisies.webp'),
    sample: require('../../assets/art/room/wallpaper-daisies-sample.webp'),
  },
  'wallpaper-stripes': {
    layer: require('../../assets/art/room/wallpaper-stripes.webp'),
    sample: require('../../assets/art/room/wallpaper-stripes-sample.webp'),
  },
  'wallpaper-dots': {
    layer: require('../../assets/art/room/wallpaper-dots.webp'),
    sample: require('../../assets/art/room/wallpaper-dots-sample.webp'),
  },
  'wallpaper-clouds': {
    layer: require('../../assets/art/room/wallpaper-clouds.webp'),
    sample: require('../../assets/art/room/wallpaper-clouds-sample.webp'),
  },
  'wallpaper-leaves': {
    layer: require('../../assets/art/room/wallpaper-leaves.webp'),
    sample: require('../../assets/art/room/wallpaper-leaves-sample.webp'),
  },
  'wallpaper-lemons': {
    layer: require('../../assets/art/room/wallpaper-lemons.webp'),
    sample: require('../../assets/art/room/wallpaper-lemons-sample.webp'),
  },
  'wallpaper-stars': {
    layer: require('../../assets/art/room/wallpaper-stars.webp'),
    sample: require('../../assets/art/room/wallpaper-stars-sample.webp'),
  },
  'floor-oak': {
    layer: require('../../assets/art/room/floor-oak.webp'),
    sample: require('../../assets/art/room/floor-oak-sample.webp'),
  },
  'floor-checks': {
    layer: require('../../assets/art/room/floor-checks.webp'),
    sample: require('../../assets/art/room/floor-checks-sample.webp'),
  },
  'floor-walnut': {
    layer: require('../../assets/art/room/floor-walnut.webp'),
    sample: require('../../assets/art/room/floor-walnut-sample.webp'),
  },
  'floor-tatami': {
    layer: require('../../assets/art/room/floor-tatami.webp'),
    sample: require('../../assets/art/room/floor-tatami-sample.webp'),
  },
  'floor-meadow': {
    layer: require('../../assets/art/room/floor-meadow.webp'),
    sample: require('../../assets/art/room/floor-meadow-sample.webp'),
  },
  'bedding-lilac': {
    layer: require('../../assets/art/room/bedding-lilac.webp'),
    sample: require('../../assets/art/room/bedding-lilac-sample.webp'),
  },
  'bedding-gingham': {
    layer: require('../../assets/art/room/bedding-gingham.webp'),
    sample: require('../../assets/art/room/bedding-gingham-sample.webp'),
  },
  'bedding-waves': {
    layer: require('../../assets/art/room/bedding-waves.webp'),
    sample: require('../../assets/art/room/bedding-waves-sample.webp'),
  },
  'bedding-berries': {
    layer: require('../../assets/art/room/bedding-berries.webp'),
    sample: require('../../assets/art/room/bedding-berries-sample.webp'),
  },
  'bedding-patchwork': {
    layer: require('../../assets/art/room/bedding-patchwork.webp'),
    sample: require('../../assets/art/room/bedding-patchwork-sample.webp'),
  },
  'bedding-moons': {
    layer: require('../../assets/art/room/bedding-moons.webp'),
    sample: require('../../assets/art/room/bedding-moons-sample.webp'),
  },
};

export const WINDOW_ART: Record<Season, Record<DayPart, number>> = {
  winter: {
    morning: require('../../assets/art/room/window-winter-morning.webp'),
    afternoon: require('../../assets/art/room/window-winter-afternoon.webp'),
    evening: require('../../assets/art/room/window-winter-evening.webp'),
    night: require('../../assets/art/room/window-winter-night.webp'),
  },
  spring: {
    morning: require('../../assets/art/room/window-spring-morning.webp'),
    afternoon: require('../../assets/art/room/window-spring-afternoon.webp'),
    evening: require('../../assets/art/room/window-spring-evening.webp'),
    night: require('../../assets/art/room/window-spring-night.webp'),
  },
  summer: {
    morning: require('../../assets/art/room/window-summer-morning.webp'),
    afternoon: require('../../assets/art/room/window-summer-afternoon.webp'),
    evening: require('../../assets/art/room/window-summer-evening.webp'),
    night: require('../../assets/art/room/window-summer-night.webp'),
  },
  autumn: {
    morning: require('../../assets/art/room/window-autumn-morning.webp'),
    afternoon: require('../../assets/art/room/window-autumn-afternoon.webp'),
    evening: require('../../assets/art/room/window-autumn-evening.webp'),
    night: require('../../assets/art/room/window-autumn-night.webp'),
  },
};
