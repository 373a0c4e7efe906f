export const errorCode = {
    offline: 'The bridge cannot be reached.',
    noAnswer: 'The bridge did not answer.',
    tooLate: 'The bridge could not be reached in time.',
    unconfirmed: 'Sent, but not confirmed by the bridge.',
    notPaired: 'The bridge must be paired again.',
    linkButton: 'Link button not pressed, try again',
    notABridge: 'The device at that address is not a Hue bridge.',
    notEncrypted:
        'This bridge was paired with encryption, but now answers only without. Restart it and search again.',
    busy: 'The bridge is too busy. Try again in a moment.',
    refused: 'The bridge refused the change.',
    badReply: 'The bridge’s answer could not be read.',
    missing: 'That no longer exists.',
    lightOff: 'The light has been switched off.',
    lightInRoom: 'One of the lights is already in another room.',
    lastLight:
        'A group needs at least one light. You can delete the group instead.',
    fixedGroup: 'The lights of this group cannot be changed here.',
    sceneLocked: 'Another app’s schedule or switch uses this scene.',
    sceneUnreadable:
        'This scene is too old to be read. Apply it, then save a new preset.',
    noTimeZone: 'The bridge has no time zone.',
    unknownTimeZone:
        'The bridge does not know this time zone. Choose one for it in the official app.',
    noSunLocation:
        'The bridge needs your home’s location to know dusk and dawn.',
    lightsFull: 'The bridge has no space for more lights.',
    groupsFull: 'The bridge has no space for more groups. Delete one first.',
    scenesFull:
        'The bridge has no space for more scenes. Delete some under Presets.',
    schedulesFull:
        'The bridge has no space for more schedules. Delete one first.',
    sensorsFull: 'The bridge has no space for more sensors.',
    manyFades: 'So many alarms fade that each must save space on the bridge.',
    rulesFull: 'The bridge has no space for more rules.',
    ruleRefused: 'The bridge refused a rule that this needs.',
    bridgeTooOld: 'The bridge’s software is too old for this.',
    noLights: 'None of its lights can be used.',
    noRoom: 'Its room is no longer on the bridge. Choose another.',
    noAccessory: 'The bridge does not list this device.',
    accessoryInUse: 'Another app uses this device.',
    notOwned: 'This effect has not been bought.',
    noStore: 'Purchases are unavailable in this version of Evenglow.',
    storeUnreachable: 'The store cannot be reached. Try again later.',
    noMicrophone:
        'Music needs the microphone to hear the beat. Allow it in the phone’s settings.',
    microphoneBusy:
        'The microphone could not be started. Another app may be using it.',
    noPosition:
        'The phone could not tell exactly where it is. Check that location is on, and that Evenglow may use precise location.',
    previewOutdated:
        'The bridge’s lights or groups have changed since the preview. Check it again.',
    secretsLocked:
        'The phone’s secure storage is locked. Unlock the phone and try again.',
    storageFailed:
        'The phone’s storage failed, so your last changes are not saved. Free some space and retry.',
    storageFull:
        'That is more than Evenglow can store on a phone. Keep fewer presets.',
    unexpected: 'Something went wrong. Try again.',
}

export const invalid = {
    nameMissing: 'Enter a name',
    nameTooLong: 'Use at most 32 characters',
    nameTooLongForBridge:
        'Too long for the bridge: accents and emoji count extra',
    nameHasPercent: 'The bridge cannot store % in a name',
    noWeekday: 'Pick at least one day',
    noLight: 'Pick at least one light',
    noAction: 'Choose what the lights do',
    sameStart: 'Another time of day starts then too',
    presetOutsideRoom: 'Choose something for lights in this room',
    pastTime: 'Pick a future time',
    pastDate: 'Pick a day after today',
    dayHasPassed: 'Pick today or a later day',
    beforeFirstDay: 'Pick a day that is not before the first',
    badBedtime: 'Pick a time between 7 in the evening and 2 at night',
    noRoomOrAlarm: 'Pick at least one room or alarm',
    wouldNotFire:
        'The alarm would not fire then. Check its end and “Only when dark”',
    endAtStart: 'Pick an end that is neither the start nor during the fade',
    skippedTime: 'The clocks skip this time on that day. Pick another',
    badDuration: 'Enter whole numbers, from 1 minute to 24 hours',
    badSerial: 'A serial number has 6 letters or digits. Enter up to 10',
    empty: 'Enter an address',
    badHost: 'Enter a host name or an IPv4 address',
    badPort: 'The port must be a number from 1 to 65535',
    noAnswer:
        'Nothing answered at that address. Check it in your router’s list of devices, and that this phone is on the same network',
    notABridge:
        'The device at that address is not a Hue bridge. Look up the bridge in your router’s list of devices',
    busy: 'The device at that address is too busy. Try again in a moment',
}
