import type { Illustration, VendorCategory } from '@/lib/api/generated';

/** The illustrations that the product form offers. */
// prettier-ignore
export const ILLUSTRATION_CHOICES: Partial<Record<VendorCategory, Illustration[]>> = {
  food: [
    'stew', 'falafel', 'beans', 'wrap', 'sandwich', 'flatbread', 'burger', 'pizza', 'pie', 'pasta', 'rice', 'chicken',
    'meat', 'skewer', 'fish', 'shrimp', 'soup', 'salad', 'fries', 'egg', 'cake', 'pudding', 'ice_cream', 'juice',
    'soft_drink', 'water', 'tea', 'coffee',
  ],
  grocery: [
    'milk', 'cheese', 'butter', 'egg', 'bread', 'croissant', 'rice', 'pasta', 'beans', 'can', 'salt', 'honey', 'olive',
    'nuts', 'meat', 'chicken', 'fish', 'tomato', 'cucumber', 'onion', 'potato', 'lemon', 'apple', 'banana', 'orange',
    'mango', 'strawberry', 'chocolate', 'cookie', 'juice', 'water', 'tea', 'coffee', 'soap', 'sponge', 'tissue',
  ],
  pharmacy: [
    'pill', 'syringe', 'bandage', 'thermometer', 'stethoscope', 'test_tube', 'lotion', 'lipstick', 'soap', 'toothbrush',
    'tissue', 'baby_bottle',
  ],
  store: [
    'phone', 'laptop', 'television', 'camera', 'headphones', 'charger', 'watch', 'shirt', 'shoe', 'backpack', 'book',
    'pencil', 'flowers', 'plant', 'gift', 'toy', 'ball', 'bicycle', 'sofa', 'pan', 'bulb', 'lipstick', 'lotion',
    'baby_bottle',
  ],
};
