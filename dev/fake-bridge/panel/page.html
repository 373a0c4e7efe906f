<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Evenglow fake bridge</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/page.css" />
    </head>
    <body>
        <header>
            <div>
                <h1>Fake bridge</h1>
                <p id="about"></p>
            </div>
            <p id="pairing" role="status"></p>
            <button id="link">Press link button</button>
        </header>
        <form id="switches" aria-label="Switches">
            <label><input type="checkbox" name="slow" /> Slow</label>
            <label
                ><input type="checkbox" name="unreachable" /> Unreachable</label
            >
            <label><input type="checkbox" name="refusing" /> Refusing</label>
            <label><input type="checkbox" name="hasV2" /> API v2</label>
            <label
                >Generation
                <select name="generation">
                    <option value="httpOnly">HTTP only</option>
                    <option value="both">HTTP and HTTPS</option>
                    <option value="httpBlocked">HTTP blocked</option>
                </select></label
            >
            <label
                ><input type="checkbox" name="redirectsHttp" /> Blocked HTTP
                redirects</label
            >
        </form>
        <section id="accessories" aria-label="Switches and sensors"></section>
        <ul id="lights" aria-label="Lights"></ul>
        <template id="light"
            ><li>
                <div class="bulb"></div>
                <h2></h2>
                <p></p></li
        ></template>
        <script type="module">
            const byId = (id) => document.getElementById(id)
            const valueName = (input) =>
                input.type === 'checkbox' ? 'checked' : 'value'

            function describe({ reachable, on, bri, ownEffect }) {
                if (!reachable) return 'Unreachable'
                if (!on) return 'Off'
                if (ownEffect) return ownEffect
                return bri === undefined
                    ? 'On'
                    : `${Math.max(1, Math.round(bri / 2.54))}%`
            }

            function card(light) {
                const item =
                    byId('light').content.firstElementChild.cloneNode(true)
                item.classList.toggle('lit', light.on)
                item.style.setProperty('--glow', light.glow)
                item.style.setProperty('--level', (light.bri ?? 254) / 254)
                if (light.on && light.gradient?.length)
                    item.querySelector('.bulb').style.backgroundImage =
                        `linear-gradient(to right, ${light.gradient})`
                item.title = 'Press to use its wall switch'
                // Not a click: the card is replaced several times a second.
                item.addEventListener('pointerdown', () =>
                    load('/dev/wall-switch', {
                        method: 'POST',
                        body: light.id,
                    }),
                )
                item.querySelector('h2').textContent = light.name
                item.querySelector('p').textContent =
                    `${light.room ?? 'No room'} · ${describe(light)}`
                return item
            }

            function accessoryRow({ name, controls }) {
                const row = document.createElement('div')
                const heading = document.createElement('h2')
                heading.textContent = name
                row.append(heading)
                for (const { id, label } of controls) {
                    const button = document.createElement('button')
                    button.textContent = label
                    button.addEventListener('click', () =>
                        load('/dev/accessory', { method: 'POST', body: id }),
                    )
                    row.append(button)
                }
                return row
            }

            let shownAccessories = ''

            function showAccessories(accessories) {
                if (JSON.stringify(accessories) === shownAccessories) return
                shownAccessories = JSON.stringify(accessories)
                byId('accessories').replaceChildren(
                    ...accessories.map(accessoryRow),
                )
            }

            function show(state) {
                const time =
                    state.timezone === 'none'
                        ? 'no time zone'
                        : `${state.localtime.slice(11)} ${state.timezone}`
                byId('about').textContent =
                    `${state.name} · ${state.id} · ${time}`
                byId('pairing').textContent = state.linkbutton
                    ? 'Ready to pair'
                    : ''
                byId('lights').replaceChildren(...state.lights.map(card))
                showAccessories(state.accessories)
                for (const input of byId('switches').elements) {
                    const value = state.switches[input.name]
                    // Setting an unchanged value would disturb an open menu.
                    if (input[valueName(input)] !== value)
                        input[valueName(input)] = value
                }
            }

            async function load(path, options) {
                try {
                    const reply = await fetch(path, options)
                    show(await reply.json())
                } catch {
                    byId('about').textContent = 'The fake bridge has stopped.'
                }
            }

            byId('link').addEventListener('click', () =>
                load('/dev/link-button', { method: 'POST' }),
            )
            byId('switches').addEventListener('change', ({ target }) => {
                const body = JSON.stringify({
                    [target.name]: target[valueName(target)],
                })
                load('/dev/switches', { method: 'POST', body })
            })
            setInterval(() => load('/dev/state'), 200)
        </script>
    </body>
</html>
