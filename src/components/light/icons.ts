import type { GroupDraft } from '../../domain/lights/group'
import type { Light } from '../../domain/lights/light'

/**
 * Keyed by the bridge's room classes, which are case-sensitive. Every bridge with rooms
 * accepts these.
 */
export const ROOM_ICONS = {
    'Living room': 'sofa-outline',
    Kitchen: 'stove',
    Dining: 'silverware-fork-knife',
    Bedroom: 'bed-outline',
    'Kids bedroom': 'teddy-bear',
    Bathroom: 'bathtub-outline',
    Nursery: 'cradle-outline',
    Recreation: 'gamepad-variant-outline',
    Office: 'desk',
    Gym: 'dumbbell',
    Hallway: 'coat-rack',
    Toilet: 'toilet',
    'Front door': 'door',
    Garage: 'garage',
    Terrace: 'umbrella-beach-outline',
    Garden: 'flower-outline',
    Driveway: 'road-variant',
    Carport: 'car-outline',
    Other: 'floor-plan',
}

/** Room classes that only a bridge with zones accepts. */
export const NEWER_ROOM_ICONS = {
    Home: 'home-outline',
    Downstairs: 'stairs-down',
    Upstairs: 'stairs-up',
    'Top floor': 'home-roof',
    Attic: 'home-roof',
    'Guest room': 'bed-single-outline',
    Staircase: 'stairs',
    Lounge: 'sofa-single-outline',
    Computer: 'monitor',
    Studio: 'palette-outline',
    Music: 'music',
    TV: 'television',
    Reading: 'book-open-variant',
    Closet: 'wardrobe-outline',
    Storage: 'archive-outline',
    'Laundry room': 'washing-machine',
    Balcony: 'balcony',
    Porch: 'door',
    Barbecue: 'grill-outline',
    Pool: 'pool',
}

export type RoomClass = keyof typeof ROOM_ICONS | keyof typeof NEWER_ROOM_ICONS

const ICON_BY_CLASS = new Map<string | null, string>(
    Object.entries({ ...ROOM_ICONS, ...NEWER_ROOM_ICONS }),
)

export function groupIcon({ roomClass }: GroupDraft): string {
    return ICON_BY_CLASS.get(roomClass) ?? 'lightbulb-group-outline'
}

export function lightIcon({ reachable, abilities }: Light): string {
    if (!reachable) return 'lightbulb-alert-outline'
    return abilities.dims ? 'lightbulb-outline' : 'power-plug-outline'
}
