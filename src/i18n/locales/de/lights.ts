export const lights = {
    title: 'Lampen',
    on: 'An',
    off: 'Aus',
    unreachable: 'Nicht erreichbar',
    percent: '{{percent}} %',
    someOn: '{{lit}} von {{total}} an',
    count_one: '{{count}} Lampe',
    count_other: '{{count}} Lampen',
    countOn_one: '{{count}} Lampe an',
    countOn_other: '{{count}} Lampen an',
    noneOn: 'Keine Lampe an',
    allOff: 'Alles aus',
    next: 'Als Nächstes: {{action}} in {{span}}',
    noRoom: 'Ohne Raum',
    otherGroups: 'Zonen und Gruppen',
    brightnessOf: 'Helligkeit von {{name}}',
    expand: 'Lampen von {{name}} einblenden',
    collapse: 'Lampen von {{name}} ausblenden',
    emptyTitle: 'Keine Lampen auf der Bridge gefunden',
    emptyText: 'Schließe eine neue Lampe an und tippe auf +, um sie zu suchen.',
}

export const controls = {
    brightness: 'Helligkeit',
    color: 'Farbe',
    white: 'Weiß',
    warmth: 'Farbtemperatur',
    warm: 'Warm',
    cool: 'Kalt',
    kelvin: '{{kelvin}} Kelvin',
    wheel: 'Farbkreis',
    wheelValue: '{{hue}}, {{saturation}} % gesättigt',
    deeper: 'Kräftiger',
    paler: 'Blasser',
    hue: {
        red: 'Rot',
        orange: 'Orange',
        yellow: 'Gelb',
        lime: 'Gelbgrün',
        green: 'Grün',
        mint: 'Mint',
        cyan: 'Türkis',
        azure: 'Himmelblau',
        blue: 'Blau',
        violet: 'Violett',
        magenta: 'Magenta',
        pink: 'Pink',
    },
}

export const light = {
    title: 'Diese Lampe',
    unreachable:
        'Die Bridge erreicht diese Lampe nicht. Prüfe ihren Wandschalter. Du kannst trotzdem versuchen, sie zu steuern.',
    blink: 'Zum Erkennen blinken',
    powerOn: 'Nach einem Stromausfall',
    powerOnMode: {
        safety: 'An, in hellem Warmweiß',
        powerfail: 'Wie zuvor, an oder aus',
        lastonstate: 'An, wie zuletzt',
        custom: 'In einer anderen App festgelegt',
        unsupported: 'Mit dieser Lampe oder Bridge nicht einstellbar',
    },
    model: 'Modell',
    firmware: 'Firmware',
    remove: 'Lampe entfernen',
    removeTitle: '„{{name}}“ entfernen?',
    removeText: 'Sie verschwindet aus allen Apps in deinem Zuhause.',
    removePresets: 'Diese Presets verlieren sie: {{names}}.',
    removeTooOld: 'Die Software der Bridge ist zu alt, um Lampen zu entfernen.',
    add: 'Lampen hinzufügen',
    addTitle: 'Neue Lampen finden',
    addText:
        'Schließe die neuen Lampen an und starte die Suche. Sie dauert etwa eine Minute.',
    serials: 'Seriennummern (optional)',
    serialsHelp:
        'Für eine Lampe von einer anderen Bridge brauchst du die 6 aufgedruckten Zeichen.',
    search: 'Suchen',
    searching: 'Die Bridge sucht …',
    noneFound:
        'Keine neuen Lampen gefunden. Bring sie näher zur Bridge oder gib ihre Seriennummern ein.',
    searchEnded:
        'Die Suche ist beendet. Fehlt noch eine Lampe, bring sie näher zur Bridge oder gib ihre Seriennummer ein.',
    found: 'Zuletzt gefunden',
    foundHint: 'Tippen, um sie zu testen und zu benennen',
}

export const action = {
    kind: {
        preset: 'Preset',
        off: 'Licht aus',
        none: 'Nichts',
    },
    allLights: 'Alle Lampen',
    noLights: 'Keine Lampen',
    missingItem: 'Fehlt auf der Bridge',
    missing: 'Fehlt auf der Bridge: {{names}}',
    andMore: '{{names}} und {{more}} weitere',
    allOff: 'Alle Lampen aus',
    someOff: 'Aus: {{target}}',
    noPresets:
        'Du hast noch keine Presets. Speichere zuerst eines unter Presets.',
}
