// Ids on the bridge of the demo home.

export const BOOKSHELF = '3'
export const COUNTER = '5'
export const STAIRS = '11'
export const NEXT_LIGHT = '13'
export const DEMO_LIGHT_COUNT = 12

export const KITCHEN_GROUP = '2'
export const BEDROOM_GROUP = '3'
export const HALLWAY_GROUP = '4'
export const DOWNSTAIRS_GROUP = '5'
export const NEXT_GROUP = '6'
