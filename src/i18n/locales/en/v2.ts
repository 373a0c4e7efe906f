export const lightEffects = {
    title: 'Light effects',
    none: 'No effect',
    name: {
        candle: 'Candle',
        fire: 'Fire',
        prism: 'Prism',
        sparkle: 'Sparkle',
        opal: 'Opal',
        glisten: 'Glisten',
        underwater: 'Underwater',
        cosmos: 'Cosmos',
        sunbeam: 'Sunbeam',
        enchant: 'Enchant',
    },
}

export const gradient = {
    title: 'Gradient',
    hint: 'Tap a dot to choose the colour at that spot.',
}

export const dynamicScenes = {
    title: 'Dynamic scenes',
    play: 'Play its colours',
    stop: 'Stop playing',
    playNamed: 'Play {{name}}',
    stopNamed: 'Stop {{name}}',
    playing: 'Playing in {{place}}',
    speed: 'Speed',
    smart: 'Changes {{place}} through the day',
}

export const officialAutomations = {
    unnamed: 'Automation',
    wakeUp: 'Wakes you at {{time}}',
    goToSleep: 'Dims the lights at {{time}}',
    timer: 'Timer for {{span}}',
    other: 'Set up in the official app',
    once: 'Once',
}
