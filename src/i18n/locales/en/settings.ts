export const settings = {
    space: {
        title: 'Space on the bridge',
        full: '{{percent}}% full',
        intro: 'All apps share the space on the bridge. Alarms and larger presets each take some of it.',
        unread: 'The figures appear once the bridge has answered.',
        of: {
            scenes: 'Scenes',
            lightStates: 'Lights in scenes',
            schedules: 'Schedules',
            rules: 'Rules',
            conditions: 'Conditions in rules',
            actions: 'Actions in rules',
            sensors: 'Sensors',
        },
        used: '{{used}} of {{total}}',
        nothingUnused:
            'Earlier installations of Evenglow have left nothing behind.',
        unused_one:
            'An earlier installation of Evenglow left {{count}} unused entry on the bridge.',
        unused_other:
            'Earlier installations of Evenglow left {{count}} unused entries on the bridge.',
        cleanUp: 'Clean up',
        removeTitle: 'Remove the unused entries?',
        removeText:
            'Every alarm that can still fire stays, and so does all that other apps made. If Evenglow on another phone needs one of these scenes, it makes it again.',
        removeYes: 'Remove',
    },
    title: 'Settings',
    bridge: 'Bridge',
    encrypted: 'encrypted',
    notEncrypted: 'not encrypted',
    model: '{{modelId}} · API {{apiVersion}}',
    id: 'ID {{id}}',
    lastSeen: 'Last seen: {{moment}}',
    pairHint: 'This bridge, or another one',
    app: 'App',
    language: 'Language',
    languages: {
        system: 'Same as phone',
        en: 'English',
        de: 'Deutsch',
    },
    restore: 'Restore purchases',
}

export const widget = {
    title: 'Widget buttons',
    summary: 'On your home screen and the app’s icon',
    preview: 'Preview of the widget',
    buttons: 'Buttons ({{used}} of {{max}})',
    add: 'Add a button',
    alreadyThere: 'The widget already has that button.',
    appliesTo: 'Applies to {{target}}',
    does: {
        sleepTimer: 'Starts a sleep timer',
        preset: 'Applies the preset',
        allOff: 'Switches every light off',
        toggle: 'Switches these lights on or off',
    },
    howTo: 'To place the widget, press and hold your home screen and choose Evenglow. The same buttons appear when you press and hold the app’s icon.',
    setUp: 'Choose buttons in Evenglow',
    failed: 'Not confirmed by the bridge',
}

export const about = {
    title: 'About',
    version: 'Version',
    licenses: 'Licences',
    licensesIntro:
        'Evenglow is built on this open-source software. It is not made or endorsed by Signify, whose trademark Hue is.',
    privacy: 'Privacy',
    topic: {
        data: {
            title: 'No account, no server',
            text: 'Your presets, schedules and settings are on this phone and on your bridge. The key to the bridge is in the phone’s secure storage.',
        },
        location: {
            title: 'Location',
            text: 'Evenglow keeps your home’s location and your last 50 arrivals and departures, on this phone. It gives the location to your bridge only if you agree, for dusk and dawn.',
        },
        microphone: {
            title: 'Microphone',
            text: 'Music measures how loud the room is. The phone records to a temporary file for that, which is deleted when the effect stops and is sent nowhere.',
        },
        backups: {
            title: 'Backups',
            text: 'An export holds your home’s location and remote host, but never the key to the bridge. You choose where it goes.',
        },
        crashes: {
            title: 'Crash reports',
            text: 'If the app crashes, the error and the versions of the app and system may be sent to Sentry. A report holds no key, location or network address.',
        },
    },
}
