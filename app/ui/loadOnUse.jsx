import { useEffect, useState } from 'react'

/**
 * A component whose module is loaded when it is first drawn: `loadOnUse(() => import('./Screen'))`. It draws nothing
 * until then. `React.lazy` would hold each screen back for 300 ms, even on a phone, where loading takes a moment.
 */
export const loadOnUse = (importModule) => {
	let loadedModule = null

	return function LoadOnUse(props) {
		const [{ module, error }, setResult] = useState({ module: loadedModule })
		useEffect(() => {
			if (module) return
			importModule().then(
				(imported) => {
					loadedModule = imported
					setResult({ module: imported })
				},
				(importError) => setResult({ error: importError }),
			)
		}, [module])
		if (error) throw error
		return module ? <module.default {...props} /> : null
	}
}
