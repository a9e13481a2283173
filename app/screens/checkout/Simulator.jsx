import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useI18n } from '../../hooks/useI18n'
import { useProduct } from '../../hooks/useRecord'
import { selectLastPlan } from '../../store/purchases'
import AttemptGate from './AttemptGate'
import MissingProduct from './MissingProduct'
import SimulatorForm from './SimulatorForm'
import { useEarlierOrders } from './useEarlierOrders'

// The product screen has just read them.
const FROM_THE_LAST_MINUTE = { refetchOnMountOrArgChange: 60 }

/** Gathers what the simulator needs. */
const Simulator = ({ route: { params } }) => {
	const { t } = useI18n()
	const [product, query] = useProduct(params.productId)
	const earlier = useEarlierOrders(params.productId, FROM_THE_LAST_MINUTE)

	// Checkout can open a second simulator over this one. Going back must show the plan that was confirmed last.
	const lastPlan = useSelector(selectLastPlan)
	const [planAtOpening] = useState(lastPlan)
	const wish = lastPlan !== planAtOpening && lastPlan.productId === params.productId ? lastPlan : params

	return (
		<AttemptGate earlier={earlier}>
			{product ? (
				<SimulatorForm key={JSON.stringify(wish)} product={product} wish={wish} unpaid={earlier.unpaid} />
			) : (
				<MissingProduct title={t('checkout.simulatorTitle')} query={query} earlier={earlier} />
			)}
		</AttemptGate>
	)
}

export default Simulator
