import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { TRIP_METRES } from '../../apps/maps';
import { Picture } from '../../parts/Picture';
import { useDesk } from '../../parts/useDesk';

const ROUTE = 'M110 660V555H260V285';
const RIVER = 'M-40 470C90 480 150 380 260 385S400 330 440 280';
const LANES =
  'M40 500V844M110 0V390M110 490V844M185 0V350M185 450V844M335 0V310M335 410V844M40 0V420M0 120H390M0 285H340M0 625H390M0 700H390M110 490H390';
const MAIN_ROADS = 'M260 0V844M0 555H390M0 205H390';

function StreetMap({ done }: { done: number }): ReactNode {
  return (
    <svg
      className="street-map"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <path d={RIVER} stroke="#123659" strokeWidth={58} />
      <path d="M120 215h55v60h-55zM270 565h55v50h-55zM50 130h50v65H50z" fill="#17382f" />
      <path d={LANES} stroke="#283246" strokeWidth={6} />
      <path d={MAIN_ROADS} stroke="#3b4863" strokeWidth={12} />
      <path d={ROUTE} stroke="#4da3ff" strokeWidth={8} />
      <text x={140} y={540}>
        Quince Street
      </text>
      <text x={274} y={470}>
        Ferry Lane
      </text>
      <text x={278} y={270}>
        North Pier
      </text>
      <circle cx={260} cy={285} r={9} fill="#ff6b6b" stroke="#fff" strokeWidth={3} />
      <circle
        r={10}
        fill="#1d7be0"
        stroke="#fff"
        strokeWidth={4}
        style={{ offsetPath: `path('${ROUTE}')`, offsetDistance: `${done * 100}%` }}
      />
    </svg>
  );
}

export function MapsApp(): ReactNode {
  const { maps } = useDesk().apps;
  const guidance = useStore(maps.guidance);

  return (
    <>
      <StreetMap done={(guidance?.travelledMetres ?? 0) / TRIP_METRES} />
      <div className="sheet maps">
        <div className="tile">
          <Picture id={guidance?.arrow ?? 'arrow:arrive'} size={52} radius={14} />
          <div className="grow">
            <h1>{guidance?.distance ?? 'North Pier'}</h1>
            <small>{guidance?.instruction ?? `${TRIP_METRES / 1000} km by Heron Bridge`}</small>
          </div>
          <button
            className={guidance ? 'pill red' : 'pill blue'}
            onClick={guidance ? maps.stop : maps.start}
          >
            {guidance ? 'End' : 'Start'}
          </button>
        </div>
      </div>
    </>
  );
}
