import type { Stop } from '../touring';

export const stops: Stop[] = [
  { name: 'companion', path: '/companion' },
  { name: 'rename companion', path: '/companion', steps: ['rename-companion'] },
  { name: 'outfits', path: '/companion', steps: ['open-outfits'] },
  { name: 'paywall', path: '/companion', steps: ['choose-cat'] },
  { name: 'world', path: '/world' },
  { name: 'decorating', path: '/world', steps: ['world-edit'] },
  { name: 'shop', path: '/shop' },
  { name: 'new treat', path: '/shop', steps: ['treat-new'] },
  { name: 'a treat', path: '/shop', steps: ['treat-new', (app) => app.id('treat-name').fill('An episode'), 'confirm'] },
  { name: 'wallpapers', path: '/shop', steps: [(app) => app.id('shop-item-wallpaper-dots').scrollIntoViewIfNeeded()] },
  { name: 'membership', path: '/plus', steps: ['plus-subscribe', 'open-settings', 'manage-plus'] },
  { name: 'end plus', path: '/plus', steps: ['plus-subscribe', 'open-settings', 'manage-plus', 'plus-end'] },
];
