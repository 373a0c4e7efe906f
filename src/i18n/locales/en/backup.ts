export const backup = {
    title: 'Backup',
    export: 'Export',
    exportHint: 'Share a backup file. It includes your home’s location.',
    import: 'Import',
    importHint: 'Replace this phone’s data with a backup',
    chooseTitle: 'Restore a backup',
    chooseText:
        'Pick a file that Evenglow exported. You will see what it holds before anything changes.',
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
    exportedAt: 'Exported: {{moment}}',
    part: {
        presets: 'Presets',
        alarms: 'Alarms',
        events: 'Events',
        profiles: 'Geofence profiles',
        home: 'Home location',
        buttons: 'Widget buttons',
    },
    replaces: 'In the file: {{incoming}} · now: {{current}}',
    set: 'set',
    none: 'none',
    newGroups: '{{number}} to create on the bridge, none deleted',
    dropped_one:
        '{{count}} reference to a light that this bridge lacks is dropped. A schedule or profile that is left with no light is switched off.',
    dropped_other:
        '{{count}} references to lights that this bridge lacks are dropped. A schedule or profile that is left with no light is switched off.',
    missing: 'Missing: {{names}}',
    dangling_one:
        '{{count}} reference to a preset or group that is not in the file is dropped.',
    dangling_other:
        '{{count}} references to presets or groups that are not in the file are dropped.',
    confirm: 'Replace my data',
    writing: 'Writing schedules to the bridge: {{written}} of {{total}}',
    doneTitle: 'Backup imported',
    doneText: 'Your presets, schedules and profiles are back.',
    move: {
        waiting:
            'Your presets and schedules move to this bridge as soon as it has all their lights. Until then, they do not run.',
        finish: 'Move without them',
        title: 'Move without the missing lights?',
    },
}
