import { createSlice } from '@reduxjs/toolkit'
import { deviceLanguage } from '../device/language'

const settings = createSlice({
	name: 'settings',
	initialState: { language: null, clockOffset: 0 },
	reducers: {
		languageChosen: (state, { payload }) => ({ ...state, language: payload }),
		clockCorrected: (state, { payload }) => ({ ...state, clockOffset: payload }),
	},
	selectors: {
		selectLanguage: (state) => state.language ?? deviceLanguage(),
		selectClockOffset: (state) => state.clockOffset,
	},
})

export const { languageChosen, clockCorrected } = settings.actions
export const { selectLanguage, selectClockOffset } = settings.selectors
export default settings.reducer

/** The shop's time in epoch milliseconds. A cheap phone's own clock is often wrong. */
export const selectShopTime = (state) => Date.now() + selectClockOffset(state)
