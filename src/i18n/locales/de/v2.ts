export const lightEffects = {
    title: 'Lampeneffekte',
    none: 'Kein Effekt',
    name: {
        candle: 'Kerze',
        fire: 'Kaminfeuer',
        prism: 'Prisma',
        sparkle: 'Funkeln',
        opal: 'Opal',
        glisten: 'Glitzern',
        underwater: 'Unterwasser',
        cosmos: 'Kosmos',
        sunbeam: 'Sonnenstrahl',
        enchant: 'Zauber',
    },
}

export const gradient = {
    title: 'Farbverlauf',
    hint: 'Tippe auf einen Punkt, um dort die Farbe zu wählen.',
}

export const dynamicScenes = {
    title: 'Dynamische Szenen',
    play: 'Farben abspielen',
    stop: 'Abspielen beenden',
    playNamed: '{{name}} abspielen',
    stopNamed: '{{name}} stoppen',
    playing: 'Läuft in „{{place}}“',
    speed: 'Tempo',
    smart: 'Passt „{{place}}“ der Tageszeit an',
}

export const officialAutomations = {
    unnamed: 'Automatisierung',
    wakeUp: 'Weckt dich um {{time}}',
    goToSleep: 'Dimmt das Licht um {{time}}',
    timer: 'Timer über {{span}}',
    other: 'In der offiziellen App eingerichtet',
    once: 'Einmal',
}
