/** Apart from the album's pictures, so that Today can show it without loading their table. */
export const PARCEL_ART: number = require('../../../assets/art/finds/parcel.webp');
