import { settingsChangeSchema } from '@installment-shopping/rules'
import { Alert } from '@mui/material'
import { BooleanInput, ResourceContextProvider, TextInput, Title, useTranslate } from 'react-admin'
import { useIsOwner } from '../api/hooks.js'
import { AMOUNT, AS_IS, INTEGER, PHONE, TEXT } from '../forms/fields.js'
import { FieldRow, ShopForm } from '../forms/RecordForm.jsx'
import { Heading } from '../ui/Text.jsx'

const PATH = '/staff/settings'

/** What the settings form holds. A blank must be refused, since the API reads it as "no change". */
export const SETTINGS_FORM = {
	schema: settingsChangeSchema.prefs({ presence: 'required' }),
	fields: {
		sellerName: TEXT,
		sellerPhone: PHONE,
		sellerAddress: TEXT,
		creditCeiling: AMOUNT,
		creditWhileLate: AS_IS,
		lateSms: AS_IS,
		dailyNewNumberCodes: INTEGER,
		minAppVersion: TEXT,
	},
}

const input = (source) => ({ source, helperText: `settings.help.${source}` })

const SettingsForm = () => (
	<ShopForm form={SETTINGS_FORM} path={PATH} readPath={PATH}>
		<Heading text="settings.seller" />
		<FieldRow>
			<TextInput {...input('sellerName')} />
			<TextInput {...input('sellerPhone')} type="tel" />
		</FieldRow>
		<TextInput {...input('sellerAddress')} />
		<Heading text="orders.mode.credit" />
		<TextInput {...input('creditCeiling')} />
		<BooleanInput {...input('creditWhileLate')} sx={{ mt: 1 }} />
		<BooleanInput {...input('lateSms')} sx={{ mt: 1 }} />
		<Heading text="settings.app" />
		<FieldRow>
			<TextInput {...input('dailyNewNumberCodes')} />
			<TextInput {...input('minAppVersion')} />
		</FieldRow>
	</ShopForm>
)

/** The shop's settings, which only an owner changes. */
export const Settings = () => {
	const t = useTranslate()
	return (
		<ResourceContextProvider value="settings">
			<Title title="resources.settings.name" />
			{useIsOwner() ? (
				<SettingsForm />
			) : (
				<Alert severity="info" sx={{ mt: 2 }}>
					{t('settings.ownerOnly')}
				</Alert>
			)}
		</ResourceContextProvider>
	)
}
