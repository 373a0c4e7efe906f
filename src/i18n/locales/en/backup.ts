export const backup = {
    title: 'Backup',
    export: 'Export',
    exportHint: 'Share a backup file. It includes your home’s location.',
    import: 'Import',
    importHint: 'Replace this phone’s data with a backup',
    chooseTitle: 'Import a backup',
    chooseText:
        'Choose a file that Evenglow exported. You will see what it holds before anything changes.',
    choose: 'Choose file',
    refused: '{{reason}} Nothing was changed.',
    unreadable: 'The file could not be read as text.',
    errorCode: {
        tooLarge: 'The file is over 5 MB, too large to be a backup.',
        tooMany:
            'The file has more than {{value}} entries at {{path}}, which is the most that Evenglow imports.',
        tooDeep: 'The file is nested far more deeply than any backup.',
        notJson:
            'The file is damaged or not a backup: it is not valid JSON in UTF-8.',
        otherApp: 'The file is not an Evenglow backup.',
        unknownVersion:
            'The file has version {{value}}, which this Evenglow does not know.',
        missing: 'A value is missing at {{path}}.',
        wrongType: 'The value {{value}} at {{path}} is of the wrong type.',
        wrongForm:
            'The value {{value}} at {{path}} is not in the expected form.',
        outOfRange: 'The value {{value}} at {{path}} is out of range.',
        unknownValue:
            'The value {{value}} at {{path}} is not one that Evenglow knows.',
        nameTooLong:
            'The name {{value}} at {{path}} has more than 32 characters.',
        duplicate: 'The value {{value}} at {{path}} is used twice.',
    },
    exportedAt: 'It was exported {{day}} at {{time}}.',
    contents: 'What is replaced',
    kept: 'What stays',
    omitted: 'The file says nothing about this.',
    part: {
        presets: 'Presets',
        alarms: 'Alarms',
        events: 'Events',
        accessorySetups: 'Switches and sensors',
        away: 'Away',
        exemptLightIds: 'Lights left out of “All off”',
        roomOrder: 'Order of rooms',
        pinnedTiles: 'Favourites',
        hiddenTiles: 'Hidden tiles',
        profiles: 'Geofence profiles',
        home: 'Home location',
        buttons: 'Widget buttons',
    },
    change: {
        replaced: 'You have {{current}} now, and the file has {{incoming}}.',
        added: 'You have none now, and the file has {{incoming}}.',
        removed: 'You have {{current}} now, and the file has none.',
    },
    settingChange: {
        replaced: 'The file’s setting replaces yours.',
        added: 'The file sets this for the first time.',
        removed: 'The file does not set this, so your setting is removed.',
    },
    dropped_one:
        '{{count}} reference to a light that this bridge lacks is dropped.',
    dropped_other:
        '{{count}} references to lights that this bridge lacks are dropped.',
    dangling_one:
        '{{count}} reference to a preset or group that is not in the file is dropped.',
    dangling_other:
        '{{count}} references to presets or groups that are not in the file are dropped.',
    confirm: 'Replace my data',
    writing: 'Writing schedules to the bridge: {{written}} of {{total}}',
    doneTitle: 'Backup imported',
    doneText: 'Your presets, schedules and profiles are in place.',
    lights: {
        title: 'Lights that this bridge lacks',
        byNumber:
            'The file does not describe its lights, so they are matched by their numbers on the bridge.',
        sameName:
            'This bridge has a light that is also named {{name}}, but it may be a different one. Use it in its place?',
        sameNameIn:
            'This bridge has a light in {{room}} that is also named {{name}}, but it may be a different one. Use it in its place?',
        yes: 'Use it',
        no: 'No',
        choose: 'Which light replaces {{name}}?',
        replacedBy: 'Replaced by {{name}}',
        noReplacement: 'No replacement',
        showAll: 'Show all {{total}} lights',
        kept_one:
            'The missing light stays in your presets, schedules and groups, and takes part as soon as you add it to this bridge.',
        kept_other:
            'The {{count}} missing lights stay in your presets, schedules and groups. Each takes part as soon as you add it to this bridge.',
        drop: 'Go on without',
        wait: 'Wait instead',
        awaited_one:
            '{{name}} has not joined this bridge yet. Everything runs with the other lights.',
        awaited_other:
            '{{count}} of your lights have not joined this bridge yet. Everything runs with those that have.',
        review: 'Review',
    },
    groups: {
        create: 'Create {{name}}',
        use: 'Use {{name}} as it is on the bridge',
        created: 'It will be created.',
        createdLater: 'It will be created once all its lights have joined.',
        plain: 'It becomes a plain group, since its lights are in another room or the bridge is too old.',
        notCreated: 'It will not be created.',
        notCreatable: 'Evenglow cannot create it.',
        lacks: 'On the bridge, it lacks {{names}}.',
        alsoHas: 'On the bridge, it also has {{names}}.',
        used: 'Presets and schedules will follow the bridge’s group.',
        keepsLights: 'Presets and schedules keep their own lights.',
        canFollow:
            'Where a group differs, your presets and schedules keep their own lights. Switch it on to have them follow the bridge’s group.',
        space_one:
            'The bridge has space for {{count}} more group, for all apps together, and this needs {{needed}}.',
        space_other:
            'The bridge has space for {{count}} more groups, for all apps together, and this needs {{needed}}.',
        creating: 'Creating groups on the bridge…',
        failed_one:
            'The group {{name}} could not be created. Presets and schedules still reach its lights.\n{{reason}}',
        failed_other:
            '{{count}} groups could not be created, among them {{name}}. Presets and schedules still reach their lights.\n{{reason}}',
        skip: 'Skip',
    },
    schedules: {
        switchedOff_one:
            '{{names}} is left with no light, and will be switched off.',
        switchedOff_other:
            'These are left with no light, and will be switched off: {{names}}.',
        ending_one: '{{names}} is running, and will end without firing.',
        ending_other:
            'These timers are running, and will end without firing: {{names}}.',
        waiting_one:
            '{{names}} does not run until one of its lights has joined.',
        waiting_other:
            'These do not run until one of their lights has joined: {{names}}.',
        giveLocation: 'Give the bridge your home’s location',
        needLocation:
            'Away, and alarms at dusk or dawn, do not run until the bridge has a location.',
        conflicts_one:
            'The bridge does not hold your version of {{count}} schedule. Its card on Schedules lets you put that right.',
        conflicts_other:
            'The bridge does not hold your version of {{count}} schedules. Their cards on Schedules let you put that right.',
    },
    move: {
        title: 'Change bridge',
        text: 'Your rooms, presets, schedules, profiles and widget buttons move to this bridge.',
        willClear:
            'If the old bridge answers, Evenglow’s schedules and scenes will be removed from it.',
        willStay:
            'The old bridge cannot be reached, so Evenglow’s schedules and scenes will stay on it.',
        willGiveBack:
            'On the old bridge, each device that you took over will go back to the app that used it before.\n{{names}}',
        willNotGiveBack:
            'Without the old bridge, no device that you took over can go back to the app that used it there.\n{{names}}',
        notGivenBack:
            'Not every device went back to the app that used it on the old bridge. Pair that bridge again to give it back, or set it up anew in that app.\n{{names}}',
        confirm: 'Move to this bridge',
        doneTitle: 'Bridge changed',
        cleared:
            'Evenglow left nothing on the old bridge. Its lights, its rooms and all that other apps made are still there.',
        scenesStayed:
            'Some of Evenglow’s hidden scenes stayed on the old bridge, along with its lights and rooms.',
        stayed_one:
            '{{names}} stayed on the old bridge, and can still switch the lights there. Leave that bridge unplugged, or reset it.',
        stayed_other:
            'These schedules stayed on the old bridge, and can still switch the lights there. Leave that bridge unplugged, or reset it.\n{{names}}',
    },
    again: {
        reading: 'Reading the bridge',
        text: 'Evenglow sets up your rooms, presets and schedules with the lights that the bridge has now. Schedules that are missing or changed there are written again.',
        confirm: 'Set up',
        doneTitle: 'Bridge set up',
    },
}
