export const plan = {
    strip: 'Today’s plan',
    open: 'See today’s plan',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    dragHint: 'Drag along the day to see how each room will look.',
    plannedAt: 'As planned for {{time}}',
    notPlanned: 'Not planned',
    otherLights: 'All other lights',
    emptyTitle: 'Nothing is planned',
    emptyText:
        'Alarms, timers and events show here once you add them under Schedules.',
    unplanned_one:
        '{{count}} schedule is left out, since the bridge does not hold it as you set it.',
    unplanned_other:
        '{{count}} schedules are left out, since the bridge does not hold them as you set them.',
    entries: 'What the lights do',
    untimed: 'At no set time',
    about: 'about {{time}}',
    skip: 'Skip',
    skipNamed: 'Skip {{name}}',
    undoNamed: 'Undo the skip of {{name}}',
    skipped: '“{{name}}” at {{time}} is skipped',
    switchOff: 'Switch off',
    switchOffNamed: 'Switch off {{name}}',
    switchedOff: '“{{name}}” is off until you switch it on under Schedules',
    by: {
        otherApp: 'Made by another app',
        officialApp: 'Made in the official app',
        otherPhone: 'Made on another phone',
    },
    entry: {
        on_one: '{{names}} turns on at {{from}}',
        on_other: '{{names}} turn on at {{from}}',
        onThenOff_one: '{{names}} is on from {{from}} to {{end}}',
        onThenOff_other: '{{names}} are on from {{from}} to {{end}}',
        fadeIn_one: '{{names}} brightens from {{from}} to {{to}}',
        fadeIn_other: '{{names}} brighten from {{from}} to {{to}}',
        fadeInThenOff_one:
            '{{names}} brightens from {{from}} to {{to}}, and turns off at {{end}}',
        fadeInThenOff_other:
            '{{names}} brighten from {{from}} to {{to}}, and turn off at {{end}}',
        off_one: '{{names}} turns off at {{end}}',
        off_other: '{{names}} turn off at {{end}}',
        fadeOut_one: '{{names}} fades out from {{from}} to {{to}}',
        fadeOut_other: '{{names}} fade out from {{from}} to {{to}}',
        change_one: '{{names}} changes at {{from}}',
        change_other: '{{names}} change at {{from}}',
        unknown: 'A schedule runs at {{from}}, and may change lights',
    },
    clash: {
        count_one: '{{count}} clash in the coming week',
        count_other: '{{count}} clashes in the coming week',
        elsewhere: 'There is a clash {{day}}.',
        show: 'Show',
        fight: '“{{name}}” and “{{other}}” fight over {{lights}} at {{time}}.',
        onAfterOff:
            '“{{name}}” turns {{lights}} on at {{time}}, when “{{other}}” is already over. Nothing turns the light off again.',
        skippedHour:
            '“{{name}}” will not fire, since the clocks skip the time at which it starts.',
        theirs: 'Change one of them in the app that made it.',
        fix: {
            leaveOut: 'Evenglow can take {{lights}} out of “{{name}}”.',
            endAt: 'Evenglow can end it at {{time}}. It then stays off whenever dusk is later.',
            endAfter: 'Evenglow can end it after {{span}}.',
            move: 'Evenglow can move it to {{time}} for that day.',
            skip: 'Evenglow can skip “{{name}}” this time.',
        },
        apply: 'Fix it',
    },
    history: {
        title: 'The last two days',
        empty: 'Nothing is known to have changed the lights.',
        ran: '“{{name}}” ran',
        switchedOn: '“{{name}}” turned lights on',
        switchedOff: '“{{name}}” turned lights off',
        missed: '“{{name}}” did not fire',
        due: '“{{name}}” was due',
        sensor: '{{name}} changed the lights',
        earlier: 'Show earlier ones',
        aboutDue:
            '“Was due” means that it was planned, but the bridge has no record of whether it ran.',
    },
}

export const away = {
    title: 'Away',
    intro: 'Your rooms come on after dark and go off around bedtime, a little differently each day. The bridge does it all, even with your phone off.',
    from: 'From',
    until: 'Until',
    bedtime: 'Usual bedtime',
    rooms: 'Rooms that look lived in',
    leftAlone:
        'Plugs stay as they are, and so do the lights that you leave out of “All off”.',
    alarms: 'Alarms to pause',
    resume: 'They are paused on the first and the last day too, and resume {{day}}.',
    tooLight:
        'On some of these days it gets dark too late for this bedtime, and the rooms stay off.',
    tooOld: 'This bridge’s software is too old for Away. Update it with the official app.',
    back: 'I’m back',
    callOff: 'Call it off',
    ended: 'Away is off. The lights stay as they are.',
    next: 'Away turns the first lights on in about {{span}}',
    status: {
        ahead: 'Away starts {{day}}, and lasts until {{until}}.',
        on: 'Away is on until {{until}}.',
        saving: 'Away is being written to the bridge. Keep Evenglow open for a moment.',
        failed: 'The bridge may not hold Away as you set it. {{reason}}',
        notEnded: 'Away may still be on. {{reason}}',
        conflict:
            'Someone changed Away on the bridge, so it may not do what you set.',
        alarmsNotPaused:
            'Away lasts until {{until}}, but these alarms may not pause: {{names}}.',
    },
}
