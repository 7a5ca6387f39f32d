import { useEffect, useState } from 'react';
import type { DevServerClient, StartPoint } from '../../fakes/devServerClient';
import type { Simulator } from '../simulator/createSimulator';
import { SelectField } from './SelectField';

type Props = { simulator: Simulator; devServer: DevServerClient };

export function CarControls({ simulator, devServer }: Props) {
  const [startPoints, setStartPoints] = useState<StartPoint[]>([]);
  const { point, speedMph, timeScale } = simulator.getState();
  const { hasRoute, isMoving } = simulator.getCarStatus();
  const currentStartPoint = startPoints.find(
    ({ lat, lng }) => lat === point?.lat && lng === point.lng,
  );

  useEffect(() => {
    devServer.getStartPoints().then(setStartPoints, console.warn);
  }, [devServer]);

  return (
    <section>
      <h2>Car</h2>
      <SelectField
        label="Parked at"
        value={currentStartPoint}
        options={currentStartPoint ? startPoints : [undefined, ...startPoints]}
        formatOption={startPoint => startPoint?.name ?? 'Elsewhere'}
        onChange={startPoint => startPoint && simulator.placeCar(startPoint)}
      />
      <SelectField
        label="Speed"
        value={speedMph}
        options={[5, 20, 30, 40, 50, 60, 70]}
        formatOption={value => `${value} mph`}
        onChange={value => simulator.updateSettings({ speedMph: value })}
      />
      <SelectField
        label="Time scale"
        value={timeScale}
        options={[0, 1, 2, 5, 10, 20]}
        formatOption={value => (value === 0 ? 'Paused' : `× ${value}`)}
        onChange={value => simulator.updateSettings({ timeScale: value })}
      />
      <div className="buttons">
        <button
          disabled={!hasRoute}
          onClick={() => simulator.setMoving(!isMoving)}
        >
          {isMoving ? 'Stop the car' : 'Drive the route'}
        </button>
        <button disabled={!hasRoute} onClick={() => simulator.takeWrongTurn()}>
          Take a wrong turn
        </button>
      </div>
      {!hasRoute && <p>Start a drive on the phone, then drive it from here.</p>}
    </section>
  );
}
