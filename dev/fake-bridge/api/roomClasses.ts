import { hasApi, type Model } from '../simulation/model'

const FIRST_CLASSES = [
    'Living room',
    'Kitchen',
    'Dining',
    'Bedroom',
    'Kids bedroom',
    'Bathroom',
    'Nursery',
    'Recreation',
    'Office',
    'Gym',
    'Hallway',
    'Toilet',
    'Front door',
    'Garage',
    'Terrace',
    'Garden',
    'Driveway',
    'Carport',
    'Other',
]

const CLASSES_SINCE_1_30 = [
    'Home',
    'Downstairs',
    'Upstairs',
    'Top floor',
    'Attic',
    'Guest room',
    'Staircase',
    'Lounge',
    'Man cave',
    'Computer',
    'Studio',
    'Music',
    'TV',
    'Reading',
    'Closet',
    'Storage',
    'Laundry room',
    'Balcony',
    'Porch',
    'Barbecue',
    'Pool',
    'Free',
]

export function roomClasses(model: Model): string[] {
    return hasApi(model, 30)
        ? [...FIRST_CLASSES, ...CLASSES_SINCE_1_30]
        : FIRST_CLASSES
}
