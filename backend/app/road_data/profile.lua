-- Wraps OSRM's car profile. The input is the road graph, already filtered for access, and the
-- weights come from the segment-speed and turn-penalty files.
api_version = 4

local car = require('car')

local function setup()
  local profile = car.setup()
  profile.properties.left_hand_driving = true
  -- Each excludable set costs another copy of the precomputed cell weights.
  profile.excludable = Sequence { Set { 'motorway' } }
  return profile
end

return {
  setup = setup,
  process_way = car.process_way,
  process_node = car.process_node,
  process_turn = car.process_turn,
}
